import type { PlaywrightTestConfig } from "@playwright/test";
import path from "node:path";

import { ARTIFACTS_DIRECTORY, REPOSITORY_ROOT } from "../../dev/scripts/lib/environment";
import { TEST_WEB_URL } from "../../dev/scripts/lib/testApi";
import { getLaunchOptions } from "./chromium";
import type { AppOptions } from "./fixtures";

/** The first start loads the lexicon and bundles the app with an empty cache. */
const SERVER_START_TIMEOUT_MS = 15 * 60_000;

export const baseConfig: PlaywrightTestConfig<AppOptions> = {
  outputDir: path.join(ARTIFACTS_DIRECTORY, "playwright"),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Playback assertions need a browser that does not compete for the CPU.
  workers: 1,
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: TEST_WEB_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    permissions: ["microphone"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: "node --import tsx dev/scripts/preview.ts",
    cwd: REPOSITORY_ROOT,
    url: TEST_WEB_URL,
    timeout: SERVER_START_TIMEOUT_MS,
    stdout: "pipe",
    gracefulShutdown: { signal: "SIGINT", timeout: 5000 },
  },
};
