export type BillingPlan = "monthly" | "yearly";

export type BillingStatus = {
  isPro: boolean;
  trial: boolean;
  state: "active" | "expired";
};

export type BillingOffer = {
  plan: BillingPlan;
  /** The price as the store formats it, currency included. */
  priceText: string;
  /** 0 when the plan has no free trial. */
  trialDays: number;
};

/** `pending` means that the store awaits an approval or a payment. */
export type PurchaseResult =
  | { outcome: "purchased"; status: BillingStatus }
  | { outcome: "pending" }
  | { outcome: "cancelled" };

/** Every method rejects when the subscription service is unreachable. */
export type Billing = {
  getStatus(): Promise<BillingStatus>;
  /** An empty list means that purchases are unavailable. */
  getOffers(): Promise<BillingOffer[]>;
  purchase(plan: BillingPlan): Promise<PurchaseResult>;
  restore(): Promise<BillingStatus>;
};

export const FREE_STATUS: BillingStatus = {
  isPro: false,
  trial: false,
  state: "expired",
};

/** The Billing of a build that has no store adapter: it never grants Pro. */
export const unavailableBilling: Billing = {
  getStatus: async () => FREE_STATUS,
  getOffers: async () => [],
  purchase: async (plan) => {
    throw new Error(`Cannot purchase plan "${plan}": no store adapter`);
  },
  restore: async () => FREE_STATUS,
};
