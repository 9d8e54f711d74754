import type { NetworkStatus } from "@/services/networkStatus";

import type { DevStore } from "../devStore";

/**
 * Browsers do not report the connection type, so the dev menu sets it. `navigator.onLine` is
 * ignored, because the local API is reachable on a machine without a network.
 */
export function createFakeNetworkStatus(store: DevStore): NetworkStatus {
  return {
    isOnWifi: async () => store.getState().connectionType === "wifi",
    subscribe: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.connectionType !== previousState.connectionType) {
          listener();
        }
      }),
  };
}
