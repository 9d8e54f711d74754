import { findSegmentIndex, findTokenIndex, type Segment } from "@/domain/transcript";

export type ScrollTarget = { index: number; viewPosition: number };

type RowMetrics = { fontScale: number; fitsViewport: (index: number) => boolean };

/** Where the active sentence rests, from 0 (top of the viewport) to 1 (bottom). */
export const RESTING_VIEW_POSITION = 0.3;
/** A row with more tokens scrolls in steps, as does any that is taller than the viewport. */
const LONG_ROW_TOKEN_COUNT = 30;
const TOKENS_PER_STEP = 8;

/** Returns the row that is spoken at `positionMs`, and the point in it to keep in view. */
export function getScrollTarget(
  segments: readonly Segment[],
  positionMs: number,
  { fontScale, fitsViewport }: RowMetrics,
): ScrollTarget {
  const index = findSegmentIndex(segments, positionMs);
  const tokens = segments[index]?.tokens ?? [];
  if (tokens.length === 0 || (tokens.length <= LONG_ROW_TOKEN_COUNT && fitsViewport(index))) {
    return { index, viewPosition: RESTING_VIEW_POSITION };
  }
  const tokenIndex = Math.max(0, findTokenIndex(tokens, positionMs));
  const stepTokenCount = Math.round(TOKENS_PER_STEP / fontScale);
  return { index, viewPosition: (tokenIndex - (tokenIndex % stepTokenCount)) / tokens.length };
}
