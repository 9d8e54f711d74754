import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getLocalDate } from "@/services/clock";
import { useServices } from "@/services/ServicesContext";

const CLOCK_POLL_INTERVAL_MS = 15_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Re-renders when a value that depends on the time changes. `getValue` returns a stable value. */
export function useTimeDependentValue<Value>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToClock, getValue);
}

/** Today's date on the phone, as YYYY-MM-DD. */
export function useToday(): string {
  const { clock } = useServices();
  return useTimeDependentValue(() => getLocalDate(clock));
}
