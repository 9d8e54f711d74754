import type { TimeRange } from "./transcript";

/** An occurrence of `term` in a catalog clip; the range is the term's. */
export type ClipQueueItem = TimeRange & { term: string; clipId: string };

/** A term that has no clip, only an audio file that is played whole. */
export type AudioQueueItem = { term: string; audioUrl: string; isSynthetic: boolean };

/** A term that has no recording, which the phone's voice for `locale` speaks. */
export type SpeechQueueItem = { term: string; locale: string };

export type QueueItem = ClipQueueItem | AudioQueueItem | SpeechQueueItem;

export type DrillOptions = {
  unit: "word" | "sentence";
  repeatCount: number;
  /** Silence after each repetition, as a multiple of the repetition's duration. */
  gapRatio: number;
  isShuffled: boolean;
};

export const PLAY_ALL_OPTIONS: DrillOptions = {
  unit: "sentence",
  repeatCount: 1,
  gapRatio: 0,
  isShuffled: false,
};

/** One playback of one item. */
export type QueueStep = {
  itemIndex: number;
  /** The item's position in playback order, which differs from `itemIndex` when shuffled. */
  orderIndex: number;
  repeatIndex: number;
};

/** After this many failed videos in a row the media server is probably down, so skipping stops. */
export const MAX_CONSECUTIVE_FAILURES = 5;

/** A single word is too short to repeat within its own duration. */
const MIN_GAP_MS = 1000;

export function isClipItem(item: QueueItem): item is ClipQueueItem {
  return "clipId" in item;
}

export function isSpeechItem(item: QueueItem): item is SpeechQueueItem {
  return "locale" in item;
}

/** `getRandom` returns a number in [0, 1), as `Math.random` does. */
export function createQueuePlan(
  itemCount: number,
  options: DrillOptions,
  getRandom: () => number,
): QueueStep[] {
  return Array.from({ length: itemCount }, (_, itemIndex) => ({
    itemIndex,
    sortKey: options.isShuffled ? getRandom() : itemIndex,
  }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .flatMap(({ itemIndex }, orderIndex) =>
      Array.from({ length: options.repeatCount }, (_, repeatIndex) => ({
        itemIndex,
        orderIndex,
        repeatIndex,
      })),
    );
}

export function getGapMs(playedMs: number, gapRatio: number): number {
  return gapRatio === 0 ? 0 : Math.max(MIN_GAP_MS, Math.round(playedMs * gapRatio));
}
