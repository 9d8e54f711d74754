import { createQueuePlan, getGapMs, PLAY_ALL_OPTIONS, type DrillOptions } from "../queuePlan";

function getItemIndexes(options: Partial<DrillOptions>) {
  const randomValues = [0.9, 0.1, 0.5];
  const plan = createQueuePlan(3, { ...PLAY_ALL_OPTIONS, ...options }, () => randomValues.shift()!);
  return plan.map((step) => step.itemIndex);
}

test("Play All plays each item once, in order", () => {
  expect(getItemIndexes({})).toEqual([0, 1, 2]);
});

test("shuffling keeps an item's repetitions together", () => {
  expect(getItemIndexes({ isShuffled: true, repeatCount: 2 })).toEqual([1, 1, 2, 2, 0, 0]);
});

test.each([
  [4000, 0, 0],
  [4000, 1.5, 6000],
  [300, 1, 1000],
])("the gap after %d ms at ratio %d is %d ms", (playedMs, gapRatio, expectedGapMs) => {
  expect(getGapMs(playedMs, gapRatio)).toBe(expectedGapMs);
});
