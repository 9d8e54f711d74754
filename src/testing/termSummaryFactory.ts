import type { TermSummary } from "@/data/generated";

import { createClip, createHit } from "./clipFactory";

/** A `FakeApi` route for the batch lookup, in which only `schedule` has a clip. */
export function answerTermLookup({ terms }: Record<string, any>): { results: TermSummary[] } {
  return {
    results: terms.map((term: string) => ({
      term,
      ipa: "wɜːd",
      isEstimated: false,
      audioUrl: null,
      definition: null,
      bestHit: term === "schedule" ? createHit(createClip("talk")) : null,
    })),
  };
}
