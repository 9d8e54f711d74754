import {
  findSegmentIndex,
  findTokenIndex,
  getEnclosingSentenceRange,
  getHitStartMs,
  getSentenceRange,
} from "../transcript";
import { createTranscript } from "./transcriptFactory";

// Sentences at 500-1300 ms and 1800-2600 ms.
const separated = createTranscript(["Good morning.", "Sit down."]);
// Sentences at 0-800 ms and 800-1600 ms.
const adjacent = createTranscript(["Good morning.", "Sit down."], 0);

test("a hit starts 150 ms before its term", () => {
  expect(getHitStartMs({ startMs: 9200, endMs: 9600 })).toBe(9050);
});

test("a hit on the first word of a clip starts at 0", () => {
  expect(getHitStartMs({ startMs: 40, endMs: 300 })).toBe(0);
});

test("a sentence's lead-in never overlaps the previous sentence", () => {
  expect(getSentenceRange(adjacent, 1)).toEqual({ startMs: 800, endMs: 1600 });
});

test("only the later sentence is active at a shared boundary", () => {
  expect([799, 800].map((positionMs) => findSegmentIndex(adjacent, positionMs))).toEqual([0, 1]);
});

test("a sentence stays active through the following silence", () => {
  expect(findSegmentIndex(separated, 1600)).toBe(0);
});

test("a sentence is active from the start of its playback range", () => {
  expect(findSegmentIndex(separated, getSentenceRange(separated, 1).startMs)).toBe(1);
});

test("the range of a phrase across two sentences includes both", () => {
  const range = getEnclosingSentenceRange(separated, { startMs: 900, endMs: 2200 });
  expect(range).toEqual({ startMs: 350, endMs: 2600 });
});

test("the range of a sentence's last word excludes an adjacent sentence", () => {
  expect(getEnclosingSentenceRange(adjacent, { startMs: 400, endMs: 800 }).endMs).toBe(800);
});

test.each([
  [499, -1],
  [500, 0],
  [900, 1],
  [5000, 1],
])("at %d ms the token index is %d", (positionMs, expectedIndex) => {
  expect(findTokenIndex(separated[0]!.tokens, positionMs)).toBe(expectedIndex);
});
