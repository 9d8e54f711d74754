import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Audiobook, Chapter } from "../../src/data/generated";
import { getButton } from "./controls";
import { API_URL, expect } from "./fixtures";

const BOOK_ID = "sample-wizard-of-oz";

export async function fetchBook(page: Page): Promise<Audiobook> {
  const books: Audiobook[] = await (await page.request.get(`${API_URL}/audiobooks`)).json();
  return books.find(({ id }) => id === BOOK_ID)!;
}

export async function fetchChapter(page: Page, index: number): Promise<Chapter> {
  return (await page.request.get(`${API_URL}/chapters/${BOOK_ID}-chapter-${index}`)).json();
}

export async function openLibrary(page: Page, t: TFunction): Promise<void> {
  await page.getByRole("tab", { name: t("common.tabs.library") }).click();
}

export async function openBook(page: Page, t: TFunction): Promise<void> {
  await openLibrary(page, t);
  await getButton(page, /^The Wonderful Wizard of Oz/).click();
}

export async function playChapter(page: Page, index: number): Promise<void> {
  // In a right-to-left language a directional isolate precedes the number.
  await getButton(page, new RegExp(`^\u2066?${index}\\. `)).click();
}

export async function minimizePlayer(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t("library.minimize")).click();
}

export async function waitForCachedCount(page: Page, t: TFunction, cachedCount: number) {
  const text = t("library.cachedCount", { cachedCount, total: 3 });
  await expect(page.getByText(text, { exact: true })).toBeVisible();
}

/** A statement for `app.open`. `quizScore` is SQL for the correct and the question count. */
export function buildProgressSql(
  index: number,
  positionMs: number,
  { isFinished = false, quizScore = "NULL, NULL" } = {},
): string {
  return `INSERT INTO chapter_progress VALUES
    ('${BOOK_ID}-chapter-${index}', ${positionMs}, ${Number(isFinished)}, ${index}, ${quizScore})`;
}

declare global {
  /** The element that played last. expo-audio does not put it in the document. */
  var lastPlayedMedia: HTMLMediaElement | undefined;
}

export async function trackPlayedMedia(page: Page): Promise<void> {
  await page.addInitScript(() => {
    globalThis.lastPlayedMedia = undefined;
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      globalThis.lastPlayedMedia = this;
      return play.call(this);
    };
  });
}
