import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function goBack(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t("common.back")).click();
}
