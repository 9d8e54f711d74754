import type { Page } from "@playwright/test";

import {
  buildProgressSql,
  fetchBook,
  minimizePlayer,
  openBook,
  openLibrary,
  playChapter,
  waitForCachedCount,
} from "../support/audiobooks";
import { getButton } from "../support/controls";
import { API_URL, expect, type AppFixtures } from "../support/fixtures";
import { defineScene } from "../support/scene";

const PROGRESS_SQL = [
  buildProgressSql(1, 0, { isFinished: true, quizScore: "4, 5" }),
  buildProgressSql(2, 21_000),
];

async function openPlayer({ app, page, t }: AppFixtures & { page: Page }) {
  await app.open({ sql: PROGRESS_SQL });
  await openBook(page, t);
  await playChapter(page, 2);
  await expect(page.getByTestId("spoken-word")).toBeVisible();
}

defineScene("library", async ({ app, page, t }) => {
  await app.open();
  await openLibrary(page, t);
  await expect(page.getByText(t("library.start"))).toBeVisible();
});

defineScene("library-offline-playing", async ({ app, page, t }) => {
  await openPlayer({ app, page, t });
  await minimizePlayer(page, t);
  await waitForCachedCount(page, t, 2);
  await app.goOffline();
  await app.restart();
  await openLibrary(page, t);
  await page.getByText(t("library.continue")).click();
  await minimizePlayer(page, t);
  await expect(page.getByText(t("library.offlineNotice"))).toBeVisible();
});

defineScene("library-loading", async ({ app, page, t }) => {
  await app.stallRequests("/audiobooks");
  await app.open();
  await openLibrary(page, t);
});

defineScene("library-empty", async ({ app, page, t }) => {
  await page.route(`${API_URL}/audiobooks`, (route) => route.fulfill({ json: [] }));
  await app.open();
  await openLibrary(page, t);
  await expect(page.getByText(t("library.emptyTitle"))).toBeVisible();
});

defineScene("library-offline", async ({ app, page, t }) => {
  await app.failRequests("/audiobooks");
  await app.open();
  await openLibrary(page, t);
  await expect(getButton(page, t("common.retry"))).toBeVisible();
});

defineScene("book", async ({ app, page, t }) => {
  await app.open();
  await openBook(page, t);
  await waitForCachedCount(page, t, 0);
});

defineScene("book-downloads", async ({ app, page, t }) => {
  const { chapters } = await fetchBook(page);
  await page.route(chapters[1]!.audioUrl, (route) => route.abort());
  await page.route(chapters[2]!.audioUrl, () => {});
  await app.open({ sql: PROGRESS_SQL });
  await openBook(page, t);
  await playChapter(page, 1);
  await minimizePlayer(page, t);
  await expect(page.getByText(t("common.retry"))).toBeVisible();
});

defineScene("chapter", openPlayer);

defineScene("chapter-loop", async ({ app, page, t }) => {
  await openPlayer({ app, page, t });
  await page.getByRole("switch", { name: t("player.loop") }).click();
});

defineScene("chapter-sleep-timer", async ({ app, page, t }) => {
  await openPlayer({ app, page, t });
  await page.getByText(t("library.sleep.button"), { exact: true }).click();
  await expect(page.getByRole("radiogroup")).toBeVisible();
});

defineScene("chapter-loading", async ({ app, page, t }) => {
  await app.stallRequests("/chapters");
  await app.open();
  await openBook(page, t);
  await playChapter(page, 1);
});

defineScene("chapter-offline", async ({ app, page, t }) => {
  await app.failRequests("/chapters");
  await app.open();
  await openBook(page, t);
  await playChapter(page, 1);
  await expect(page.getByText(t("library.chapterUnavailable"))).toBeVisible();
});

defineScene("chapter-quiz", async ({ app, page, t }) => {
  await openPlayer({ app, page, t });
  await getButton(page, t("quiz.title")).click();
  await expect(page.getByText(t("quiz.instructions.missingWord"))).toBeVisible();
});

defineScene("chapter-vocabulary", async ({ app, page, t }) => {
  await openPlayer({ app, page, t });
  await getButton(page, t("library.keyWords")).click();
  await expect(getButton(page, t("common.close"))).toBeVisible();
});

defineScene("settings-storage", async ({ app, page, t }) => {
  await openPlayer({ app, page, t });
  await minimizePlayer(page, t);
  await waitForCachedCount(page, t, 2);
  await getButton(page, t("common.back")).click();
  await getButton(page, t("settings.title")).click();
  await getButton(page, t("library.storage.clear")).scrollIntoViewIfNeeded();
});
