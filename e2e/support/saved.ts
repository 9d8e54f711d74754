import type { APIRequestContext, Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Hit } from "../../src/data/generated/types.gen";
import { API_URL } from "./fixtures";

export function buildBookmarkSql(word: string, ipa: string): string {
  return `INSERT INTO bookmarks VALUES ('${word}', '${word}', '${word}', 'en', '${ipa}', 0)`;
}

export async function fetchFirstHits(request: APIRequestContext, terms: string[]): Promise<Hit[]> {
  return Promise.all(
    terms.map(async (q) => {
      const response = await request.get(`${API_URL}/search`, { params: { q, lang: "en" } });
      return (await response.json()).results[0];
    }),
  );
}

/** The playlist's id is its name. */
export function buildPlaylistSql(name: string, hits: Hit[], position = 0): string[] {
  return [
    `INSERT INTO playlists VALUES ('${name}', '${name}', 0, ${position}, 0)`,
    ...hits.map(
      ({ clipId, term, clip, startMs, endMs }, index) =>
        `INSERT INTO playlist_items VALUES ('${name}-${index}', '${name}', '${clipId}', '${term}',
           'en', '${clip.accent}', '${clip.thumbnailUrl}', ${startMs}, ${endMs}, ${index})`,
    ),
  ];
}

export async function openSaved(page: Page, t: TFunction, section: "bookmarks" | "playlists") {
  await page.getByRole("tab", { name: t("common.tabs.saved") }).click();
  await page.getByRole("radio", { name: t(`saved.${section}`) }).click();
}

export async function openSettings(page: Page, t: TFunction) {
  await page.getByRole("button", { name: t("settings.title") }).click();
}

export async function openPaywall(page: Page, t: TFunction) {
  await openSettings(page, t);
  await page.getByRole("button", { name: t("settings.upgrade") }).click();
}
