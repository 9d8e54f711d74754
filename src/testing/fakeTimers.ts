import { act } from "@testing-library/react-native";

/** Runs each test of a file that renders screens with Jest's fake timers. */
export function installFakeTimers() {
  // The database's write queue advances through `queueMicrotask`.
  beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));
  afterEach(() => jest.useRealTimers());
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
