import { z } from "zod";

import type { TermSummary } from "@/data/generated";

import type { Accent, TargetLanguage } from "./languages";
import type { DrillOptions, QueueItem } from "./queuePlan";
import { getSpeechLocale } from "./wordAudio";

export const DRILL_UNITS = ["word", "sentence"] as const;
export const REPEAT_COUNTS = [1, 2, 3, 4, 5] as const;
export const GAP_CHOICES = [
  { name: "short", ratio: 1 },
  { name: "medium", ratio: 1.5 },
  { name: "long", ratio: 2.5 },
] as const;

export const DEFAULT_DRILL_OPTIONS: DrillOptions = {
  unit: "word",
  repeatCount: 2,
  gapRatio: 1.5,
  isShuffled: false,
};

export const drillOptionsSchema: z.ZodType<DrillOptions> = z.object({
  unit: z.enum(DRILL_UNITS),
  repeatCount: z.literal(REPEAT_COUNTS),
  gapRatio: z.literal(GAP_CHOICES.map(({ ratio }) => ratio)),
  isShuffled: z.boolean(),
});

/** A term plays from its best clip, else from a guide's audio, else in the phone's voice. */
export function createQueueItem(
  { term, bestHit, audioUrl }: Pick<TermSummary, "term" | "bestHit" | "audioUrl">,
  lang: TargetLanguage,
  accent: Accent | undefined,
): QueueItem {
  if (bestHit) {
    return { term, clipId: bestHit.clipId, startMs: bestHit.startMs, endMs: bestHit.endMs };
  }
  if (audioUrl) return { term, audioUrl, isSynthetic: true };
  return { term, locale: getSpeechLocale(lang, accent) };
}

/** Omits the terms that have no pronunciation. */
export function createDrillItems(
  summaries: TermSummary[],
  lang: TargetLanguage,
  accent: Accent | undefined,
): QueueItem[] {
  return summaries
    .filter(({ ipa }) => ipa !== null)
    .map((summary) => createQueueItem(summary, lang, accent));
}
