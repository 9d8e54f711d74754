import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteDatabaseAsync } from "expo-sqlite";

import { DATABASE_NAME } from "@/services/sqlConnection";

import { DEV_STATE_KEY } from "./devState";
import type { DevStore } from "./devStore";

/** An open database cannot be deleted, so the deletion waits for the next launch. */
export function requestReinstall(store: DevStore): void {
  store.setState({ isReinstallPending: true, needsRestore: true });
}

export async function completePendingReinstall(store: DevStore): Promise<void> {
  if (!store.getState().isReinstallPending) {
    return;
  }
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== DEV_STATE_KEY));
  await deleteDatabaseAsync(DATABASE_NAME);
  store.setState({ isReinstallPending: false });
}
