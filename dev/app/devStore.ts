import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_DEV_STATE, DEV_STATE_KEY, type DevState } from "./devState";

export type DevStore = StoreApi<DevState>;

export const devStore = createStore<DevState>()(
  persist(() => DEFAULT_DEV_STATE, {
    name: DEV_STATE_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
