import type { Page } from "@playwright/test";

import type { Seed } from "../../dev/app/browser/devBridge";
import type { DevState, SubscriptionState } from "../../dev/app/devState";
import { TEST_API_URL } from "../../dev/scripts/lib/testApi";

export type OpenOptions = Partial<Seed> & {
  /** A deep link's path, such as `/search?q=water`. */
  path?: string;
};

const API_URL_PATTERN = `${TEST_API_URL}/**`;

/** Launches the app in a page and controls the fakes of the dev entry. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly defaultSettings: Seed["settings"],
  ) {}

  /** Launches a new install, by default a free one that has completed the first run. */
  async open({ path = "/", settings, subscription = "none", sql = [] }: OpenOptions = {}) {
    const seed: Seed = { settings: { ...this.defaultSettings, ...settings }, subscription, sql };
    await this.page.addInitScript((firstLaunchSeed) => {
      if (!sessionStorage.getItem("hasLaunched")) {
        sessionStorage.setItem("hasLaunched", "true");
        globalThis.earshotSeed = firstLaunchSeed;
      }
    }, seed);
    await this.launch(path);
  }

  /** Launches the app again with its data kept. */
  async restart(path = "/") {
    await this.launch(path);
  }

  /** Deletes the app's data and launches it. A purchase comes back through Restore. */
  async reinstall() {
    await this.page.evaluate(() => earshotDev.requestReinstall());
    await this.restart();
  }

  async setSubscription(subscription: SubscriptionState) {
    await this.page.evaluate((value) => earshotDev.setSubscription(value), subscription);
  }

  async setDevState(state: Partial<DevState>) {
    await this.page.evaluate((value) => earshotDev.setState(value), state);
  }

  async advanceClock(durationMs: number) {
    await this.page.evaluate((value) => earshotDev.advanceClock(value), durationMs);
  }

  /** Airplane mode. Only the API and its media fail, so `restart` still works. */
  async goOffline() {
    await this.page.route(API_URL_PATTERN, (route) => route.abort("internetdisconnected"));
    await this.setDevState({ connectionType: "none" });
  }

  async goOnline() {
    await this.page.unroute(API_URL_PATTERN);
    await this.setDevState({ connectionType: "wifi" });
  }

  /** Answers the API requests whose path starts with `pathPrefix` with a 500. */
  async failRequests(pathPrefix: string) {
    await this.page.route(matchApiPath(pathPrefix), (route) => route.fulfill({ status: 500 }));
  }

  /** Never answers the API requests whose path starts with `pathPrefix`. */
  async stallRequests(pathPrefix: string) {
    await this.page.route(matchApiPath(pathPrefix), () => {});
  }

  getSpokenTexts(): Promise<string[]> {
    return this.page.evaluate(() => earshotDev.spokenTexts);
  }

  private async launch(path: string) {
    await this.page.goto(path);
    await this.page.waitForFunction(() => document.getElementById("root")?.innerText);
  }
}

function matchApiPath(pathPrefix: string) {
  return (url: URL) => url.href.startsWith(TEST_API_URL + pathPrefix);
}
