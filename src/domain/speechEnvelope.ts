import type { Segment } from "./transcript";

/** A word of this duration or longer reaches full height. */
const FULL_LEVEL_DURATION_MS = 500;
const WORD_EDGE_LEVEL = 0.25;

/**
 * Returns `sampleCount` levels from 0 to 1 that picture the rhythm of the speech: 0 in a pause, and
 * an arch over each word that is higher for a longer word. It uses timings only, not loudness.
 */
export function createSpeechEnvelope(
  segments: readonly Segment[],
  durationMs: number,
  sampleCount: number,
): number[] {
  const tokens = segments.flatMap((segment) => segment.tokens);
  return Array.from({ length: sampleCount }, (_, index) => {
    const timeMs = ((index + 0.5) / sampleCount) * durationMs;
    const token = tokens.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
    if (!token) return 0;
    const tokenMs = token.endMs - token.startMs;
    const arch = Math.sin((Math.PI * (timeMs - token.startMs)) / tokenMs);
    const peak = Math.min(1, tokenMs / FULL_LEVEL_DURATION_MS);
    return WORD_EDGE_LEVEL + (1 - WORD_EDGE_LEVEL) * arch * peak;
  });
}
