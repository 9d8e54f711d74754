import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** The screen stays on while at least one tag is active. */
export type KeepAwake = {
  activate(tag: string): void;
  deactivate(tag: string): void;
};

export const phoneKeepAwake: KeepAwake = {
  activate: (tag) => void activateKeepAwakeAsync(tag),
  deactivate: (tag) => void deactivateKeepAwake(tag),
};
