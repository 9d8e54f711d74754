import { test as baseTest, expect } from "@playwright/test";
import type { TFunction } from "i18next";

import { createI18n } from "../../src/i18n/createI18n";
import type { InterfaceLanguage } from "../../src/i18n/interfaceLanguages";
import { AppDriver } from "./AppDriver";

export { expect };
export { TEST_API_URL as API_URL } from "../../dev/scripts/lib/testApi";

export type AppOptions = { interfaceLanguage: InterfaceLanguage };

export type AppFixtures = {
  app: AppDriver;
  /** Translates into `interfaceLanguage`, so that one locator works in every language. */
  t: TFunction;
};

export const test = baseTest.extend<AppOptions & AppFixtures>({
  interfaceLanguage: ["en", { option: true }],

  t: async ({ interfaceLanguage }, use) => {
    await use(createI18n(interfaceLanguage).t);
  },

  app: async ({ page, interfaceLanguage }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await use(new AppDriver(page, { uiLang: interfaceLanguage, isFirstRunDone: true }));
    expect(
      uncaughtErrors.map(({ name, message, stack }) => stack || `${name}: ${message}`),
      "uncaught errors in the page",
    ).toEqual([]);
  },
});
