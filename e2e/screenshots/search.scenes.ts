import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { SearchPage } from "../../src/data/generated";
import { FREE_DAILY_SEARCH_LIMIT, PRO_DAILY_SEARCH_LIMIT } from "../../src/domain/quota";
import { API_URL, expect } from "../support/fixtures";
import { buildPlaylistSql, fetchFirstHits, openSaved } from "../support/saved";
import { defineScene } from "../support/scene";
import { submitSearch } from "../support/search";

const SCHEDULE_PATH = "/search?q=schedule";
/** Fixed, so that the README's image does not change with the day. */
const WORD_OF_THE_DAY_DATE = "2027-01-04";
const RECENT_SEARCHES_SQL = `INSERT INTO recent_searches (term, term_key, lang, accent) VALUES
  ('would you mind', 'would you mind', 'en', 'US'),
  ('Worcestershire', 'worcestershire', 'en', 'all'),
  ('schedule', 'schedule', 'en', 'UK')`;

async function stopOnTerm(page: Page, t: TFunction) {
  await page.getByRole("button", { name: t("wordSheet.wordOnly") }).click();
  await expect(page.getByRole("button", { name: t("player.play"), exact: true })).toBeVisible();
}

defineScene("search-first-use", async ({ app, page, t }) => {
  await app.open();
  await expect(page.getByText(t("search.examples"))).toBeVisible();
  await page.waitForLoadState("networkidle");
});

defineScene("search", async ({ app, page, t }) => {
  await page.route(`${API_URL}/word-of-the-day?*`, (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set("date", WORD_OF_THE_DAY_DATE);
    return route.continue({ url: url.href });
  });
  await app.open({ sql: [RECENT_SEARCHES_SQL] });
  await expect(page.getByText(t("search.recent"), { exact: true })).toBeVisible();
  await page.waitForLoadState("networkidle");
});

defineScene("search-completions", async ({ app, page }) => {
  await app.open();
  await page.getByRole("searchbox").fill("th");
  await expect(page.getByRole("button", { name: /^the,/i })).toBeVisible();
});

defineScene("search-invalid", async ({ app, page, t }) => {
  await app.open();
  await submitSearch(page, t, "?!");
  await expect(page.getByText(t("search.noWord"))).toBeVisible();
  await page.waitForLoadState("networkidle");
});

defineScene("search-free-limit", async ({ app, page, t }) => {
  await app.open({
    sql: [`INSERT INTO usage_days VALUES (date('now'), ${FREE_DAILY_SEARCH_LIMIT}, '[]')`],
  });
  await submitSearch(page, t, "water");
  await page.getByText(t("paywall.renewalNote")).scrollIntoViewIfNeeded();
});

defineScene("search-pro-limit", async ({ app, page, t }) => {
  await app.open({
    subscription: "active",
    sql: [`INSERT INTO usage_days VALUES (date('now'), ${PRO_DAILY_SEARCH_LIMIT}, '[]')`],
  });
  await submitSearch(page, t, "water");
  const message = t("paywall.proLimitReached", { limit: PRO_DAILY_SEARCH_LIMIT });
  await expect(page.getByText(message)).toBeVisible();
});

defineScene("clip-player", async ({ app, page, t }) => {
  await app.open({ path: SCHEDULE_PATH, settings: { accent: "UK" } });
  await stopOnTerm(page, t);
});

defineScene("clip-player-audio-only", async ({ app, page, t }) => {
  await page.route(`${API_URL}/search?*`, async (route) => {
    const response = await route.fetch();
    const json: SearchPage = await response.json();
    json.results.forEach((hit) => Object.assign(hit.clip, { hasVideo: false, verified: false }));
    await route.fulfill({ response, json });
  });
  await app.open({ path: SCHEDULE_PATH });
  await stopOnTerm(page, t);
});

defineScene("clip-player-source", async ({ app, page, t }) => {
  await app.open({ path: SCHEDULE_PATH });
  await stopOnTerm(page, t);
  await page.getByTestId("clip-credit").click();
  await expect(page.getByText(t("player.source.license"), { exact: true })).toBeInViewport();
});

defineScene("clip-player-add-to-playlist", async ({ app, page, t }) => {
  const hits = await fetchFirstHits(page.request, ["thorough", "water"]);
  await app.open({ path: SCHEDULE_PATH, sql: buildPlaylistSql("Friday talk", hits) });
  await stopOnTerm(page, t);
  await page.getByRole("button", { name: t("saved.addToPlaylist") }).click();
  await expect(page.getByRole("button", { name: t("saved.newPlaylist") })).toBeInViewport();
});

defineScene("clip-player-loading", async ({ app, page, t }) => {
  await app.stallRequests("/search");
  await app.open({ path: SCHEDULE_PATH });
  await expect(page.getByRole("button", { name: t("common.back"), exact: true })).toBeVisible();
});

defineScene("clip-player-no-clips", async ({ app, page }) => {
  await app.open({ path: "/search?q=whether", settings: { accent: "AU" } });
  await expect(page.getByRole("heading", { name: "whether" }).first()).toBeVisible();
  await page.waitForLoadState("networkidle");
});

defineScene("clip-player-offline", async ({ app, page, t }) => {
  await app.failRequests("/search");
  await app.open({ path: SCHEDULE_PATH });
  await expect(page.getByRole("heading", { name: t("common.offlineTitle") })).toBeVisible();
});

defineScene("clip-player-unplayable", async ({ app, page, t }) => {
  await app.failRequests("/media");
  await app.open({ path: SCHEDULE_PATH });
  await expect(page.getByText(t("player.unplayable"))).toBeVisible();
});

defineScene("clip-queue", async ({ app, page, t }) => {
  const hits = await fetchFirstHits(page.request, ["schedule", "thorough", "water", "hello"]);
  const goneHit = { ...hits[0]!, clipId: "removed", term: "epitome" };
  await app.open({ sql: buildPlaylistSql("Friday talk", [goneHit, ...hits]) });
  await openSaved(page, t, "playlists");
  await page.getByRole("button", { name: t("saved.playAll") }).click();
  await expect(page.getByTestId("highlighted-term")).toBeVisible();
  await page.getByRole("button", { name: t("player.pause") }).click();
});
