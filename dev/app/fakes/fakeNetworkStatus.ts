import type { NetworkStatus } from "@/services/networkStatus";

import type { DevStore } from "../devStore";

/** Browsers do not report the connection type, so the dev menu sets it. */
export function createFakeNetworkStatus(store: DevStore): NetworkStatus {
  return {
    isOnWifi: async () => navigator.onLine && store.getState().connectionType === "wifi",
    subscribe(listener) {
      window.addEventListener("online", listener);
      window.addEventListener("offline", listener);
      const unsubscribeFromStore = store.subscribe((state, previousState) => {
        if (state.connectionType !== previousState.connectionType) {
          listener();
        }
      });
      return () => {
        window.removeEventListener("online", listener);
        window.removeEventListener("offline", listener);
        unsubscribeFromStore();
      };
    },
  };
}
