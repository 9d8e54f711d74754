import { findSegmentIndex, findTokenIndex, type Segment } from "@/domain/transcript";

export type ScrollTarget = { index: number; viewPosition: number };

/** Where the active sentence rests, from 0 (top of the viewport) to 1 (bottom). */
export const RESTING_VIEW_POSITION = 0.3;
/** At font scale 1, a row with more tokens may be taller than the viewport. It scrolls in steps. */
const LONG_ROW_TOKEN_COUNT = 30;
const TOKENS_PER_STEP = 8;

/** Returns the row that is spoken at `positionMs`, and the point in it to keep in view. */
export function getScrollTarget(
  segments: readonly Segment[],
  positionMs: number,
  fontScale: number,
): ScrollTarget {
  const index = findSegmentIndex(segments, positionMs);
  const tokens = segments[index]?.tokens ?? [];
  // Larger text has both more lines and taller ones.
  if (tokens.length * fontScale ** 2 <= LONG_ROW_TOKEN_COUNT) {
    return { index, viewPosition: RESTING_VIEW_POSITION };
  }
  const tokenIndex = Math.max(0, findTokenIndex(tokens, positionMs));
  const stepTokenCount = Math.round(TOKENS_PER_STEP / fontScale);
  return { index, viewPosition: (tokenIndex - (tokenIndex % stepTokenCount)) / tokens.length };
}
