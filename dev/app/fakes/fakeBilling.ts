import {
  FREE_STATUS,
  type Billing,
  type BillingOffer,
  type BillingStatus,
} from "@/services/billing";

import { DAY_MS, type SubscriptionState } from "../devState";
import type { DevStore } from "../devStore";
import { delay } from "./delay";
import { createFakeClock } from "./fakeClock";

const TRIAL_DAYS = 3;
const SLOW_RESPONSE_MS = 5000;

const OFFERS: BillingOffer[] = [
  { plan: "monthly", priceText: "$5.99", trialDays: 0 },
  { plan: "yearly", priceText: "$39.99", trialDays: TRIAL_DAYS },
];

const STATUSES: Record<SubscriptionState, BillingStatus> = {
  none: FREE_STATUS,
  expired: FREE_STATUS,
  trial: { isPro: true, trial: true, state: "active" },
  active: { isPro: true, trial: false, state: "active" },
};

/** The store account's subscription at the fake clock's current time. */
export function getSubscription(store: DevStore): SubscriptionState {
  const { subscription, trialEndsAtMs, afterTrial } = store.getState();
  const hasTrialEnded = createFakeClock(store).getNowMs() >= trialEndsAtMs;
  return subscription === "trial" && hasTrialEnded ? afterTrial : subscription;
}

export function setSubscription(store: DevStore, subscription: SubscriptionState): void {
  const trialEndsAtMs = createFakeClock(store).getNowMs() + TRIAL_DAYS * DAY_MS;
  store.setState({ subscription, trialEndsAtMs, needsRestore: false });
}

export function createFakeBilling(store: DevStore): Billing {
  async function simulateRequest(): Promise<void> {
    const { billingConnection } = store.getState();
    if (billingConnection === "unreachable") {
      throw new Error('Fake Billing is set to billingConnection "unreachable"');
    }
    if (billingConnection === "slow") {
      await delay(SLOW_RESPONSE_MS);
    }
  }

  function readStatus(): BillingStatus {
    return store.getState().needsRestore ? FREE_STATUS : STATUSES[getSubscription(store)];
  }

  return {
    async getStatus() {
      await simulateRequest();
      return readStatus();
    },
    async getOffers() {
      await simulateRequest();
      return store.getState().billingConnection === "unavailable" ? [] : OFFERS;
    },
    async purchase(plan) {
      await simulateRequest();
      const { purchaseOutcome: outcome } = store.getState();
      if (outcome !== "purchased") {
        return { outcome };
      }
      setSubscription(store, plan === "yearly" ? "trial" : "active");
      return { outcome, status: readStatus() };
    },
    async restore() {
      await simulateRequest();
      store.setState({ needsRestore: false });
      return readStatus();
    },
  };
}
