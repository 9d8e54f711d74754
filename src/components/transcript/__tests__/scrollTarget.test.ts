import { createTranscript } from "@/domain/__tests__/transcriptFactory";

import { getScrollTarget, RESTING_VIEW_POSITION } from "../scrollTarget";

const SEGMENTS = createTranscript(["This sentence has ten words, no more and no fewer."]);
const LAST_WORD_MS = SEGMENTS[0]!.tokens[9]!.startMs;

test("a sentence that fits the viewport stays at its resting position", () => {
  const target = getScrollTarget(SEGMENTS, LAST_WORD_MS, {
    fontScale: 2,
    fitsViewport: () => true,
  });
  expect(target.viewPosition).toBe(RESTING_VIEW_POSITION);
});

test("a sentence that is taller than the viewport scrolls with the spoken word", () => {
  const target = getScrollTarget(SEGMENTS, LAST_WORD_MS, {
    fontScale: 2,
    fitsViewport: () => false,
  });
  expect(target.viewPosition).toBe(0.8);
});
