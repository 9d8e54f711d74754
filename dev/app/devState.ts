export const DEV_STATE_KEY = "earshot.dev";
export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export type SubscriptionState = "none" | "trial" | "active" | "expired";

/** The state of every fake. It survives reloads and simulated reinstalls. */
export type DevState = {
  /** What the store account holds. A `trial` lasts until `trialEndsAtMs`. */
  subscription: SubscriptionState;
  trialEndsAtMs: number;
  afterTrial: "active" | "expired";
  /** True from a reinstall until a restore or a purchase. */
  needsRestore: boolean;
  /** `unavailable` has no offers, like a build without a billing service. */
  billingConnection: "normal" | "slow" | "unreachable" | "unavailable";
  purchaseOutcome: "purchased" | "pending" | "cancelled";
  clockOffsetMs: number;
  connectionType: "wifi" | "cellular" | "none";
  /** The next launch deletes the app's data. */
  isReinstallPending: boolean;
};

export const DEFAULT_DEV_STATE: DevState = {
  subscription: "none",
  trialEndsAtMs: 0,
  afterTrial: "active",
  needsRestore: false,
  billingConnection: "normal",
  purchaseOutcome: "purchased",
  clockOffsetMs: 0,
  connectionType: "wifi",
  isReinstallPending: false,
};
