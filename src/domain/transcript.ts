export type TimeRange = { startMs: number; endMs: number };

export type Token = TimeRange & { text: string; norm: string };

/** One sentence. Each token's `text` is a substring of `text`, in order. */
export type Segment = TimeRange & { text: string; startsParagraph: boolean; tokens: Token[] };

/** Playback starts this long before a word, so that its first sound is whole. */
const LEAD_IN_MS = 150;

/** Shorter than `LEAD_IN_MS`, because an isolated word must not include the previous one. */
const WORD_LEAD_IN_MS = 30;

export function getHitStartMs(hit: TimeRange): number {
  return Math.max(0, hit.startMs - LEAD_IN_MS);
}

export function getWordRange(word: TimeRange): TimeRange {
  return { startMs: Math.max(0, word.startMs - WORD_LEAD_IN_MS), endMs: word.endMs };
}

/** Returns the playback range of a sentence. Its lead-in never overlaps the previous sentence. */
export function getSentenceRange(segments: readonly Segment[], index: number): TimeRange {
  const segment = segments[index];
  if (!segment) {
    throw new RangeError(`index ${index} is outside a transcript of ${segments.length} segments`);
  }
  const previousEndMs = Math.min(segments[index - 1]?.endMs ?? 0, segment.startMs);
  return { startMs: Math.max(previousEndMs, segment.startMs - LEAD_IN_MS), endMs: segment.endMs };
}

/** Returns the range of every sentence that `hit` overlaps, or `hit` itself if there is none. */
export function getEnclosingSentenceRange(segments: readonly Segment[], hit: TimeRange): TimeRange {
  if (segments.length === 0) return { startMs: hit.startMs, endMs: hit.endMs };
  const first = getSentenceRange(segments, findSegmentIndex(segments, hit.startMs));
  const last = getSentenceRange(segments, findSegmentIndex(segments, hit.endMs - 1));
  return { startMs: first.startMs, endMs: Math.max(last.endMs, hit.endMs) };
}

/**
 * Returns the index of the active sentence. A sentence is active from its lead-in until the next
 * one's, so the display does not change during a silence. The first one is active from 0.
 */
export function findSegmentIndex(segments: readonly Segment[], positionMs: number): number {
  const startedCount = countLeading(
    segments.length,
    (index) => getSentenceRange(segments, index).startMs <= positionMs,
  );
  return Math.max(0, startedCount - 1);
}

/** Returns the index of the last token that has started, or -1 before the first one. */
export function findTokenIndex(tokens: readonly Token[], positionMs: number): number {
  return tokens.filter((token) => token.startMs <= positionMs).length - 1;
}

/** Returns the text of the sentences that overlap `range`. */
export function quoteTranscript(segments: readonly Segment[], range: TimeRange): string {
  return segments
    .filter(({ startMs, endMs }) => startMs < range.endMs && endMs > range.startMs)
    .map((segment) => segment.text)
    .join(" ");
}

export function isSameRange(first: TimeRange | null, second: TimeRange | null): boolean {
  return first?.startMs === second?.startMs && first?.endMs === second?.endMs;
}

/** Binary search for the length of the prefix of `0..length` that satisfies `predicate`. */
function countLeading(length: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
