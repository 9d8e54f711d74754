import { systemClock, type Clock } from "@/services/clock";

import type { DevStore } from "../devStore";

export function createFakeClock(store: DevStore): Clock {
  return {
    ...systemClock,
    getNowMs: () => systemClock.getNowMs() + store.getState().clockOffsetMs,
  };
}

export function advanceClock(store: DevStore, durationMs: number): void {
  store.setState({ clockOffsetMs: store.getState().clockOffsetMs + durationMs });
}
