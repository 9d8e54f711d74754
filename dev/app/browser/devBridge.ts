import type { Settings } from "@/storage/settingsRepository";

import type { DevState, SubscriptionState } from "../devState";

/** Local data to write before the app starts. */
export type Seed = {
  settings: Partial<Settings>;
  subscription: SubscriptionState;
  /** Statements that run after the migrations. */
  sql: string[];
};

/** What the end-to-end tests can do to the fakes, as `globalThis.earshotDev`. */
export type DevBridge = {
  setState(state: Partial<DevState>): void;
  setSubscription(subscription: SubscriptionState): void;
  advanceClock(durationMs: number): void;
  requestReinstall(): void;
  recordingUrls: string[];
  spokenTexts: string[];
};

declare global {
  /** Set by the server of the static export, whose API port is not known at build time. */
  var earshotApiUrl: string | undefined;
  /** Set by the end-to-end tests for the first launch of a test. */
  var earshotSeed: Seed | undefined;
  var earshotDev: DevBridge;
}
