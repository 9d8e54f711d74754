import type { Page } from "@playwright/test";

import type { Chapter } from "../src/data/generated";
import {
  buildProgressSql,
  fetchChapter,
  minimizePlayer,
  openBook,
  playChapter,
  trackPlayedMedia,
  waitForCachedCount,
} from "./support/audiobooks";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

/** Generous, since tests share their cores. The highlight benchmark measures the real lag. */
const SYNC_TOLERANCE_MS = 700;

function readPlayback(page: Page) {
  return page.evaluate(() => ({
    url: lastPlayedMedia?.src ?? "",
    positionMs: (lastPlayedMedia?.currentTime ?? 0) * 1000,
    spokenWord: document.querySelector("[data-testid=spoken-word]")?.textContent,
  }));
}

/** Waits until the cached file has played on, with the word at its position highlighted. */
async function expectSyncedLocalPlayback(page: Page, chapter: Chapter) {
  const tokens = chapter.transcript.flatMap((segment) => segment.tokens);
  await expect(page.getByTestId("spoken-word")).toBeVisible();
  const start = await readPlayback(page);
  await expect(async () => {
    const { url, positionMs, spokenWord } = await readPlayback(page);
    const recentWords = tokens
      .filter(
        ({ startMs, endMs }) => startMs <= positionMs && endMs > positionMs - SYNC_TOLERANCE_MS,
      )
      .map(({ text }) => text);
    expect(url).toMatch(/^blob:/);
    expect(spokenWord).not.toBe(start.spokenWord);
    expect(recentWords).toContain(spokenWord);
  }).toPass({ intervals: [150], timeout: 10_000 });
}

test.beforeEach(({ page }) => trackPlayedMedia(page));

test("acceptance check 8: chapters 1 and 2 play in airplane mode, also after a restart", async ({
  app,
  page,
  context,
  t,
}) => {
  const chapters = [await fetchChapter(page, 1), await fetchChapter(page, 2)];
  async function playBothChapters() {
    for (const chapter of chapters) {
      await playChapter(page, chapter.index);
      await expectSyncedLocalPlayback(page, chapter);
      await minimizePlayer(page, t);
    }
  }

  await app.open();
  await openBook(page, t);
  await playChapter(page, 1);
  await minimizePlayer(page, t);
  await waitForCachedCount(page, t, 3);
  await getButton(page, t("library.closePlayer")).click();

  await context.setOffline(true);
  await playBothChapters();

  // A browser needs its network to load the app itself, so from here only the API is cut.
  await app.goOffline();
  await context.setOffline(false);
  await app.restart();
  await openBook(page, t);
  await playBothChapters();
});

test("a chapter resumes where it stopped after a restart", async ({ app, page, t }) => {
  await app.open();
  await openBook(page, t);
  await playChapter(page, 1);
  await expect(page.getByTestId("spoken-word")).toBeVisible();
  await page.getByRole("slider").click();
  await expect.poll(async () => (await readPlayback(page)).positionMs).toBeGreaterThan(30_000);
  const { positionMs } = await readPlayback(page);

  await app.restart();
  await openBook(page, t);
  await getButton(page, new RegExp(`^${t("library.continue")}`)).click();
  await expect(page.getByTestId("spoken-word")).toBeInViewport();
  await expect
    .poll(async () => Math.abs((await readPlayback(page)).positionMs - positionMs))
    .toBeLessThan(4000);
});

test("the next chapter starts by itself, and the finished one's quiz works offline", async ({
  app,
  page,
  t,
}) => {
  const chapter = await fetchChapter(page, 1);
  await app.open({ sql: [buildProgressSql(1, chapter.durationMs - 2000)] });
  await openBook(page, t);
  await playChapter(page, 1);
  await expect(page.getByRole("heading", { name: /^2\. / })).toBeVisible();
  await minimizePlayer(page, t);
  await waitForCachedCount(page, t, 3);
  await app.goOffline();

  await playChapter(page, 1);
  await getButton(page, t("quiz.title")).first().click();
  for (const [index, { options, correctIndex }] of chapter.quiz.entries()) {
    await page.getByText(options[correctIndex]!, { exact: true }).filter({ visible: true }).click();
    await getButton(page, t(index < 4 ? "quiz.next" : "quiz.showScore")).click();
  }
  await getButton(page, t("common.close")).click();
  await minimizePlayer(page, t);
  await expect(page.getByText("Finished · Quiz 5/5")).toBeVisible();
});

test("a captive portal's page is not cached as a chapter, and Retry downloads it", async ({
  app,
  page,
  t,
}) => {
  const { title, audioUrl } = await fetchChapter(page, 2);
  const headers = { "Access-Control-Allow-Origin": "*" };
  await page.route(audioUrl, (route) => route.fulfill({ body: "<h1>Sign in</h1>", headers }), {
    times: 1,
  });
  await app.open();
  await openBook(page, t);
  await getButton(page, new RegExp(`^Download ${title}`)).click();
  await getButton(page, t("library.cacheActions.failed", { title })).click();
  await waitForCachedCount(page, t, 1);
});

test("after a seek, the spoken word is scrolled to the upper part of the text", async ({
  app,
  page,
  t,
}) => {
  await app.open();
  await openBook(page, t);
  await playChapter(page, 2);
  await expect(page.getByTestId("spoken-word")).toBeVisible();
  await getButton(page, t("player.pause")).click();
  const viewport = (await page.getByTestId("transcript").boundingBox())!;

  async function getWordViewPosition() {
    const word = await page.getByTestId("spoken-word").boundingBox();
    return (word!.y - viewport.y) / viewport.height;
  }

  for (const x of [150, 75]) {
    await page.getByRole("slider").click({ position: { x, y: 20 } });
    await expect(async () => {
      expect(await getWordViewPosition()).toBeGreaterThan(0.1);
      expect(await getWordViewPosition()).toBeLessThan(0.55);
    }).toPass({ timeout: 5000 });
  }
});
