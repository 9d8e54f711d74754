import { createQueuePlan, PLAY_ALL_OPTIONS } from "../queuePlan";
import { createQueueState, reduceQueue, type QueueAction } from "../queueState";

const COMPLETED: QueueAction = { type: "stepCompleted", gapMs: 0 };
const GONE: QueueAction = { type: "stepFailed", failure: "gone" };
const UNPLAYABLE: QueueAction = { type: "stepFailed", failure: "unplayable" };

function runQueue(
  actions: QueueAction[],
  { itemCount = 3, repeatCount = 1, isLooping = false } = {},
) {
  const plan = createQueuePlan(itemCount, { ...PLAY_ALL_OPTIONS, repeatCount }, Math.random);
  const state = actions.reduce(reduceQueue, createQueueState(plan, isLooping));
  return { ...state, ...plan[state.stepIndex] };
}

test("the queue finishes after its last step", () => {
  expect(runQueue([COMPLETED, COMPLETED, COMPLETED]).phase).toBe("finished");
});

test("a looping queue returns to its first item", () => {
  const state = runQueue([COMPLETED, COMPLETED, COMPLETED], { isLooping: true });
  expect(state).toMatchObject({ phase: "step", itemIndex: 0 });
});

test("a looping queue of one item starts it again", () => {
  const state = runQueue([COMPLETED], { itemCount: 1, isLooping: true });
  expect(state).toMatchObject({ phase: "step", startCount: 1, itemChangeCount: 0 });
});

test("a gap precedes the next repetition", () => {
  const completed: QueueAction = { type: "stepCompleted", gapMs: 900 };
  expect(runQueue([completed], { repeatCount: 2 }).phase).toBe("gap");
  expect(runQueue([completed, { type: "gapElapsed" }], { repeatCount: 2 }).repeatIndex).toBe(1);
});

test("a failed item is marked and its repetitions are skipped", () => {
  const state = runQueue([GONE], { repeatCount: 3 });
  expect(state).toMatchObject({ itemIndex: 1, repeatIndex: 0, failures: { 0: "gone" } });
});

test("a later pass omits a failed item", () => {
  expect(runQueue([GONE, COMPLETED, COMPLETED], { isLooping: true }).itemIndex).toBe(1);
});

test("a looping queue stops when every item has failed", () => {
  expect(runQueue([GONE, UNPLAYABLE, GONE], { isLooping: true }).phase).toBe("failed");
});

test("five unplayable items in a row stop a long queue", () => {
  expect(runQueue(Array(5).fill(UNPLAYABLE), { itemCount: 50 }).phase).toBe("failed");
});

test("five removed clips in a row do not stop a long queue", () => {
  expect(runQueue(Array(5).fill(GONE), { itemCount: 50 }).phase).toBe("step");
});

test("resuming a failed queue tries every item again", () => {
  const state = runQueue([GONE, GONE, GONE, { type: "resumed" }]);
  expect([state.phase, state.itemIndex, state.failures]).toEqual(["step", 0, {}]);
});
