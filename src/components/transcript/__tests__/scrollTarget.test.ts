import { createTranscript } from "@/domain/__tests__/transcriptFactory";

import { getScrollTarget, RESTING_VIEW_POSITION } from "../scrollTarget";

const SEGMENTS = createTranscript(["This sentence has ten words, no more and no fewer."]);
const LAST_WORD_MS = SEGMENTS[0]!.tokens[9]!.startMs;

test("a short sentence stays at its resting position", () => {
  expect(getScrollTarget(SEGMENTS, LAST_WORD_MS, 1).viewPosition).toBe(RESTING_VIEW_POSITION);
});

test("at 200% text size the same sentence scrolls with the spoken word", () => {
  expect(getScrollTarget(SEGMENTS, LAST_WORD_MS, 2).viewPosition).toBe(0.8);
});
