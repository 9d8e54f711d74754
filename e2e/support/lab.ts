import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { submitSearch } from "./search";

/** Waits for the first clip to start, because Chromium rejects a `play()` that is interrupted. */
async function showSearchResult(page: Page, t: TFunction, term: string) {
  await submitSearch(page, t, term);
  await page.getByRole("button", { name: t("wordSheet.openLab") }).waitFor();
  await page.waitForFunction(() => {
    const videos = [...document.querySelectorAll("video")];
    return videos.length === 0 || videos.some((video) => video.played.length > 0);
  });
}

/** Opens the Lab for `term` from the Search tab. */
export async function openLab(page: Page, t: TFunction, term: string) {
  await showSearchResult(page, t, term);
  await page.getByRole("button", { name: t("wordSheet.openLab") }).click();
}

export function getPhonemeChips(page: Page, t: TFunction) {
  return page.getByRole("radiogroup", { name: t("lab.phonemes"), exact: true }).getByRole("radio");
}

/** Searches for `word` and taps it in the first clip's transcript. */
export async function openWordSheet(page: Page, t: TFunction, word: string) {
  await showSearchResult(page, t, word);
  await page.getByText(word, { exact: true }).filter({ visible: true }).last().click();
  return page.getByRole("dialog", { name: word });
}
