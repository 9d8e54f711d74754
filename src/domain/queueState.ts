import { MAX_CONSECUTIVE_FAILURES, type QueueStep } from "./queuePlan";

/** `gone`: the catalog no longer has the clip. `unplayable`: its media failed to load. */
export type ItemFailure = "gone" | "unplayable";

export type QueueState = {
  plan: QueueStep[];
  isLooping: boolean;
  phase: "step" | "gap" | "finished" | "failed";
  isPaused: boolean;
  stepIndex: number;
  /** Increases each time a step starts, even if it is the same step. */
  startCount: number;
  /** Increases each time the item changes. */
  itemChangeCount: number;
  gapMs: number;
  /** By item index. */
  failures: Record<number, ItemFailure>;
  consecutiveFailureCount: number;
};

export type QueueAction =
  | { type: "stepCompleted"; gapMs: number }
  | { type: "stepFailed"; failure: ItemFailure }
  | { type: "gapElapsed" }
  | { type: "stepSelected"; stepIndex: number }
  | { type: "paused" }
  | { type: "resumed" }
  | { type: "loopToggled" };

export function createQueueState(plan: QueueStep[], isLooping: boolean): QueueState {
  return {
    plan,
    isLooping,
    phase: plan.length > 0 ? "step" : "finished",
    isPaused: false,
    stepIndex: 0,
    startCount: 0,
    itemChangeCount: 0,
    gapMs: 0,
    failures: {},
    consecutiveFailureCount: 0,
  };
}

export function reduceQueue(state: QueueState, action: QueueAction): QueueState {
  switch (action.type) {
    case "stepCompleted": {
      const completed = { ...state, consecutiveFailureCount: 0 };
      if (action.gapMs === 0) return advanceStep(completed);
      return { ...completed, phase: "gap", gapMs: action.gapMs };
    }
    case "stepFailed":
      return skipFailedItem(state, action.failure);
    case "gapElapsed":
      return advanceStep(state);
    case "stepSelected":
      return startStep({ ...state, isPaused: false, consecutiveFailureCount: 0 }, action.stepIndex);
    case "paused":
      return { ...state, isPaused: true };
    case "resumed":
      return resumeQueue({ ...state, isPaused: false });
    case "loopToggled":
      return { ...state, isLooping: !state.isLooping };
  }
}

/** Returns the index of an item's first step, or 0 if `plan` does not have the item. */
export function findItemStep(plan: QueueStep[], itemIndex: number): number {
  return Math.max(
    0,
    plan.findIndex((step) => step.itemIndex === itemIndex),
  );
}

/** Returns the first step of the nearest item in `direction` that has not failed, if any. */
export function findAdjacentItemStep(state: QueueState, direction: 1 | -1): number | null {
  const { plan, stepIndex, isLooping, failures } = state;
  const firstStepIndex = stepIndex - (plan[stepIndex]?.repeatIndex ?? 0);
  for (let distance = 1; distance <= plan.length; distance += 1) {
    const offset = firstStepIndex + direction * distance;
    const index = isLooping ? (offset + plan.length) % plan.length : offset;
    const step = plan[index];
    if (step?.repeatIndex === 0 && !failures[step.itemIndex]) return index;
  }
  return null;
}

/** A step that starts is being tried again, so its failure is cleared. */
function startStep(state: QueueState, stepIndex: number): QueueState {
  const itemIndex = state.plan[stepIndex]?.itemIndex;
  if (itemIndex === undefined) return { ...state, phase: "finished" };
  const isSameItem = itemIndex === state.plan[state.stepIndex]?.itemIndex;
  const failures = { ...state.failures };
  delete failures[itemIndex];
  return {
    ...state,
    phase: "step",
    stepIndex,
    failures,
    startCount: state.startCount + 1,
    itemChangeCount: state.itemChangeCount + (isSameItem ? 0 : 1),
  };
}

function advanceItem(state: QueueState): QueueState {
  const stepIndex = findAdjacentItemStep(state, 1);
  return stepIndex === null ? { ...state, phase: "finished" } : startStep(state, stepIndex);
}

function advanceStep(state: QueueState): QueueState {
  const hasRepetitionLeft = (state.plan[state.stepIndex + 1]?.repeatIndex ?? 0) > 0;
  return hasRepetitionLeft ? startStep(state, state.stepIndex + 1) : advanceItem(state);
}

function skipFailedItem(state: QueueState, failure: ItemFailure): QueueState {
  const step = state.plan[state.stepIndex];
  if (!step) return state;
  const failures = { ...state.failures, [step.itemIndex]: failure };
  const consecutiveFailureCount =
    state.consecutiveFailureCount + (failure === "unplayable" ? 1 : 0);
  const marked = { ...state, failures, consecutiveFailureCount };
  const mustStop =
    consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES ||
    state.plan.every(({ itemIndex }) => failures[itemIndex]);
  return mustStop ? { ...marked, phase: "failed" } : advanceItem(marked);
}

function resumeQueue(state: QueueState): QueueState {
  switch (state.phase) {
    case "step":
      return startStep(state, state.stepIndex);
    case "gap":
      return advanceStep(state);
    case "finished":
    case "failed":
      return startStep({ ...state, failures: {}, consecutiveFailureCount: 0 }, 0);
  }
}
