import * as Network from "expo-network";

export type NetworkStatus = {
  isOnWifi(): Promise<boolean>;
  /** Calls `listener` on each connection change; returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
};

export const phoneNetworkStatus: NetworkStatus = {
  async isOnWifi() {
    const { type } = await Network.getNetworkStateAsync();
    return type === Network.NetworkStateType.WIFI;
  },
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};
