import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

export async function openGuidesTab(page: Page, t: TFunction) {
  await page.getByRole("tab", { name: t("common.tabs.guides") }).click();
}

/** `title` is the topic's title in the interface language. */
export async function openGuide(page: Page, t: TFunction, title: string) {
  await openGuidesTab(page, t);
  await page.getByRole("button", { name: `${title},` }).click();
}

/** Opens an entry of the list on screen. */
export async function openGuideEntry(page: Page, term: string) {
  await page.getByRole("button", { name: `${term},` }).click();
  await page.getByRole("heading", { name: term, exact: true }).waitFor();
}
