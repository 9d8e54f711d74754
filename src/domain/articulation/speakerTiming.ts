import { diffArrays } from "diff";

import type { TimeRange } from "../transcript";
import { distributeRange, type Phoneme } from "./timeline";

export type SpokenPhoneme = TimeRange & { symbol: string };

type HasSymbol = { symbol: string };

function diffSymbols(expected: readonly HasSymbol[], spoken: readonly HasSymbol[]) {
  const getSymbols = (phonemes: readonly HasSymbol[]) => phonemes.map(({ symbol }) => symbol);
  return diffArrays(getSymbols(expected), getSymbols(spoken));
}

/** Returns the index of the variant that differs least from `spoken`; the first wins a tie. */
export function findSpokenVariantIndex(
  variants: readonly { phonemes: readonly HasSymbol[] }[],
  spoken: readonly HasSymbol[],
): number {
  if (spoken.length === 0) return 0;
  const distances = variants.map(({ phonemes }) =>
    diffSymbols(phonemes, spoken)
      .filter((change) => change.added || change.removed)
      .reduce((total, change) => total + change.count, 0),
  );
  return distances.indexOf(Math.min(...distances));
}

/**
 * Returns one time range for each of `phonemes`, taken from a speaker's recording of the word.
 * The speaker's phonemes may differ from the dictionary's: equal symbols take the speaker's
 * timing, and the others share the time between their matched neighbours.
 */
export function getSpeakerRanges(
  phonemes: readonly Phoneme[],
  spoken: readonly SpokenPhoneme[],
  wordRange: TimeRange,
): TimeRange[] {
  const ranges: TimeRange[] = [];
  let spokenIndex = 0;
  let unmatchedCount = 0;

  const appendUnmatchedRanges = (endMs: number) => {
    const unmatched = phonemes.slice(ranges.length, ranges.length + unmatchedCount);
    const startMs = ranges.at(-1)?.endMs ?? wordRange.startMs;
    ranges.push(...distributeRange(unmatched, { startMs, endMs }));
    unmatchedCount = 0;
  };

  for (const { added, removed, count } of diffSymbols(phonemes, spoken)) {
    if (removed) {
      unmatchedCount += count;
      continue;
    }
    const matches = added ? [] : spoken.slice(spokenIndex, spokenIndex + count);
    for (const { startMs, endMs } of matches) {
      appendUnmatchedRanges(startMs);
      ranges.push({ startMs, endMs });
    }
    spokenIndex += count;
  }
  appendUnmatchedRanges(wordRange.endMs);
  return ranges;
}
