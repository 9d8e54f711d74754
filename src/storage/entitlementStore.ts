import { z } from "zod";
import { createStore, type StoreApi } from "zustand";

import { type EntitlementCheck, grantsPro } from "@/domain/entitlement";
import type { BillingStatus } from "@/services/billing";
import type { Services } from "@/services/services";

import { readJsonValue, writeJsonValue } from "./jsonValues";

const STORAGE_KEY = "entitlement";

const checkSchema = z.object({ isPro: z.boolean(), isTrial: z.boolean(), checkedAtMs: z.number() });

type EntitlementState = {
  lastCheck: EntitlementCheck | null;
  /** Reads the clock, so the cached answer expires with the app open. */
  hasPro(): boolean;
  /** Records an answer of the subscription service. */
  applyStatus(status: BillingStatus): void;
  /** Asks the subscription service; keeps the cached answer when it is unreachable. */
  refresh(): Promise<void>;
};

export type EntitlementStore = StoreApi<EntitlementState>;

type Dependencies = Pick<Services, "billing" | "clock" | "keyValueStore">;

export async function loadEntitlementStore(dependencies: Dependencies): Promise<EntitlementStore> {
  const { billing, clock, keyValueStore } = dependencies;
  // A missing or unreadable cache means free until the service answers.
  const cachedCheck = await readJsonValue(keyValueStore, STORAGE_KEY, checkSchema);

  return createStore<EntitlementState>((set, get) => ({
    lastCheck: cachedCheck,
    hasPro: () => grantsPro(get().lastCheck, clock.getNowMs()),
    applyStatus({ isPro, trial }) {
      const lastCheck = { isPro, isTrial: trial, checkedAtMs: clock.getNowMs() };
      set({ lastCheck });
      // A failed write loses only the cache, which the next check writes again.
      writeJsonValue(keyValueStore, STORAGE_KEY, lastCheck).catch(() => undefined);
    },
    async refresh() {
      const checkBeforeRequest = get().lastCheck;
      const status = await billing.getStatus().catch(() => null);
      // A purchase that completed meanwhile is newer than this answer.
      if (status && get().lastCheck === checkBeforeRequest) {
        get().applyStatus(status);
      }
    },
  }));
}
