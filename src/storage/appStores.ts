import { createStore, type StoreApi } from "zustand";

import type { Services } from "@/services/services";
import { createRequiredContext } from "@/utils/createRequiredContext";

import type { Database } from "./database";
import { type EntitlementStore, loadEntitlementStore } from "./entitlementStore";
import { openDatabase } from "./openDatabase";
import { readSettings, type Settings } from "./settingsRepository";
import { loadUsageStore, type UsageStore } from "./usageStore";

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

/** The local database and the state that screens share. */
export type AppStores = {
  database: Database;
  settings: StoreApi<Settings>;
  usage: UsageStore;
  entitlement: EntitlementStore;
  toast: StoreApi<{ toast: Toast | null }>;
  /** What opened Paywall, to run after a purchase. Route parameters cannot hold functions. */
  paywall: StoreApi<{ blockedAction: (() => void) | null }>;
};

export async function loadAppStores(services: Services): Promise<AppStores> {
  const database = await openDatabase(await services.openSqlConnection());
  const [settings, usage, entitlement] = await Promise.all([
    readSettings(database),
    loadUsageStore(database, services.clock),
    loadEntitlementStore(services),
  ]);

  return {
    database,
    settings: createStore(() => settings),
    usage,
    entitlement,
    toast: createStore<{ toast: Toast | null }>(() => ({ toast: null })),
    paywall: createStore<{ blockedAction: (() => void) | null }>(() => ({ blockedAction: null })),
  };
}

export const [AppStoresContext, useAppStores] =
  createRequiredContext<AppStores>("AppStoresContext");
