import { test as baseTest, expect } from "@playwright/test";
import type { TFunction } from "i18next";

import { createI18n } from "../../src/i18n/createI18n";
import type { InterfaceLanguage } from "../../src/i18n/interfaceLanguages";
import { AppDriver } from "./AppDriver";
import { simulateFontScale } from "./fontScale";

export { expect };
export { TEST_API_URL as API_URL } from "../../dev/scripts/lib/testApi";

export type AppOptions = {
  interfaceLanguage: InterfaceLanguage;
  /** The simulated system text size; 2 is 200%. Other values than 1 require `isMobile`. */
  fontScale: number;
};

export type AppFixtures = {
  app: AppDriver;
  /** Translates into `interfaceLanguage`, so that one locator works in every language. */
  t: TFunction;
};

export const test = baseTest.extend<AppOptions & AppFixtures>({
  interfaceLanguage: ["en", { option: true }],
  fontScale: [1, { option: true }],

  t: async ({ interfaceLanguage }, use) => {
    await use(createI18n(interfaceLanguage).t);
  },

  app: async ({ page, interfaceLanguage, fontScale }, use) => {
    if (fontScale !== 1) await simulateFontScale(page, fontScale);
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await use(new AppDriver(page, { uiLang: interfaceLanguage, isFirstRunDone: true }));
    expect(
      uncaughtErrors.map(({ name, message, stack }) => stack || `${name}: ${message}`),
      "uncaught errors in the page",
    ).toEqual([]);
  },
});
