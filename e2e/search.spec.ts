import type { SearchPage } from "../src/data/generated";
import { getButton, goBack } from "./support/controls";
import { API_URL, expect, test } from "./support/fixtures";
import {
  fetchSearchPage,
  getPlaybackEvents,
  getPlayingUrls,
  MAX_START_ERROR_MS,
  recordPlaybackEvents,
  submitSearch,
  waitForPlayback,
} from "./support/search";

test.beforeEach(({ page }) => recordPlaybackEvents(page));

test("acceptance check 3: every clip of a UK search is British and highlights the term", async ({
  app,
  page,
  t,
  request,
}) => {
  const { results, count } = await fetchSearchPage(request, { q: "schedule", accent: "UK" });
  expect(count).toBeGreaterThanOrEqual(3);
  await app.open();
  await page.getByRole("radio", { name: "UK" }).click();
  await submitSearch(page, t, "schedule");

  for (const [index, hit] of results.entries()) {
    if (index > 0) await page.getByRole("button", { name: t("player.nextClip") }).click();
    const { positionMs } = await waitForPlayback(page, hit.clip.videoUrl);
    expect(Math.abs(positionMs - hit.startMs)).toBeLessThanOrEqual(MAX_START_ERROR_MS);
    expect(hit.clip.accent).toBe("UK");
    await expect(page.getByTestId("clip-marks")).toContainText("UK");

    // The clip has played on, so the subtitle is checked with playback stopped on the term.
    await page.getByRole("button", { name: t("wordSheet.wordOnly") }).click();
    const term = page.getByTestId("subtitle").getByTestId("highlighted-term").first();
    await expect(term).toHaveText(/^schedule$/i);
    await expect(term).toHaveCSS("background-color", "rgb(255, 216, 77)");
  }
});

test("a deep link plays the word and uses one search", async ({ app, page, t, request }) => {
  const { results } = await fetchSearchPage(request, { q: "water" });
  await app.open({ path: "/search?q=water" });
  await waitForPlayback(page, results[0]!.clip.videoUrl);
  await goBack(page, t);
  await expect(page.getByText(t("search.searchesLeft", { count: 9 }))).toBeVisible();
  expect(await getPlayingUrls(page)).toEqual([]);
});

test("a double tap on a word opens one player and uses one search", async ({ app, page, t }) => {
  await app.open();
  await page
    .getByRole("button", { name: t("search.searchFor", { term: "water" }) })
    .evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
  await expect(page.getByTestId("subtitle")).toBeVisible();
  await goBack(page, t);
  await expect(page.getByText(t("search.searchesLeft", { count: 9 }))).toBeVisible();
});

test("an offline search plays on Retry once the network is back", async ({ app, page, t }) => {
  await app.open();
  await app.goOffline();
  await submitSearch(page, t, "water");
  await expect(page.getByText(t("common.offlineTitle"))).toBeVisible();

  await app.goOnline();
  await getButton(page, t("common.retry")).click();

  await expect(page.getByTestId("subtitle")).toBeVisible();
});

test("Retry resumes after the media server returns", async ({ app, page, t, request }) => {
  const { results } = await fetchSearchPage(request, { q: "water" });
  await page.route(`${API_URL}/media/**`, (route) => route.abort());
  await app.open({ path: "/search?q=water" });
  await expect(page.getByText(t("player.unplayable"))).toBeVisible();

  await page.unroute(`${API_URL}/media/**`);
  await page.getByRole("button", { name: t("common.retry") }).click();
  const { positionMs } = await waitForPlayback(page, results[0]!.clip.videoUrl);
  expect(Math.abs(positionMs - results[0]!.startMs)).toBeLessThanOrEqual(MAX_START_ERROR_MS);
});

test("practice: Every speaker plays just the word of each hit", async ({
  app,
  page,
  t,
  request,
}) => {
  const { results } = await fetchSearchPage(request, { q: "schedule", accent: "US" });
  await app.open({
    path: "/search?q=schedule",
    subscription: "active",
    settings: { accent: "US" },
  });
  await waitForPlayback(page, results[0]!.clip.videoUrl);
  await page.getByRole("button", { name: t("player.everySpeaker") }).click();
  await waitForPlayback(page, results.at(-1)!.clip.videoUrl);
  await expect(page.getByRole("button", { name: t("player.play"), exact: true })).toBeVisible();

  const pauses = await getPlaybackEvents(page, "pause");
  for (const hit of results) {
    const lastPause = pauses.filter((event) => event.url === hit.clip.videoUrl).at(-1)!;
    expect(Math.abs(lastPause.positionMs - hit.endMs)).toBeLessThanOrEqual(MAX_START_ERROR_MS);
  }
});

test("the transcript follows playback until it is scrolled away", async ({ app, page, t }) => {
  await page.route(`${API_URL}/search?*`, async (route) => {
    const response = await route.fetch();
    const json: SearchPage = await response.json();
    // One sentence per word makes a sample clip's transcript several screens long.
    const { clip } = json.results[0]!;
    clip.transcript = clip.transcript
      .flatMap((segment) => segment.tokens)
      .map((token) => ({ ...token, startsParagraph: false, tokens: [token] }));
    await route.fulfill({ response, json });
  });
  await app.open({ path: "/search?q=schedule" });
  await page.getByRole("button", { name: t("wordSheet.wordOnly") }).click();
  await expect(page.getByRole("button", { name: t("player.play"), exact: true })).toBeVisible();
  const activeSentence = page.getByTestId("active-sentence");
  await expect(activeSentence).toBeInViewport();

  const followButton = page.getByRole("button", { name: t("transcript.follow") });
  await page.getByTestId("transcript").hover();
  let wheelDistance = 2000;
  await expect(async () => {
    await page.mouse.wheel(0, (wheelDistance *= -1));
    await expect(followButton).toBeVisible({ timeout: 500 });
  }).toPass();
  await followButton.click();
  await expect(activeSentence).toBeInViewport();
});
