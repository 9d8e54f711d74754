import type { KeepAwake } from "@/services/keepAwake";

export function createFakeKeepAwake(activeTags: Set<string>): KeepAwake {
  return {
    activate: (tag) => void activeTags.add(tag),
    deactivate: (tag) => void activeTags.delete(tag),
  };
}
