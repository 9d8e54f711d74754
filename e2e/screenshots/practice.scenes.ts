import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { getButton } from "../support/controls";
import {
  confirmPicks,
  findHardWords,
  openComparison,
  openDrillOptions,
  pasteScript,
  rejectMicrophoneRequests,
  startDrill,
  startRecording,
  TALK,
} from "../support/practice";
import { buildBookmarkSql, openSaved } from "../support/saved";
import { defineScene } from "../support/scene";
import { fetchStory, playStory } from "../support/stories";

const PRO = { subscription: "active" } as const;
const BOOKMARK_SQL = [buildBookmarkSql("water", "ˈwɔtɚ"), buildBookmarkSql("choir", "ˈkwaɪɚ")];

async function showPicks(page: Page, t: TFunction, script = TALK) {
  await pasteScript(page, t, script);
  await findHardWords(page, t);
  await page.getByText(t("practice.rehearse.picksTitle")).waitFor();
}

async function showResults(page: Page, t: TFunction) {
  await showPicks(page, t);
  await confirmPicks(page, t);
  await page.getByText(t("practice.rehearse.resultsTitle"), { exact: true }).waitFor();
}

async function showBookmarkDrillOptions(page: Page, t: TFunction) {
  await openSaved(page, t, "bookmarks");
  await openDrillOptions(page, t);
}

defineScene("compare-locked", async ({ app, page, t }) => {
  await app.open();
  await openComparison(page, t, "Worcestershire");
});

defineScene("compare-sentence", async ({ app, page, t }) => {
  await app.open(PRO);
  await playStory(page, t, await fetchStory(page, 3));
  await getButton(page, t("practice.compare.title")).click();
});

defineScene("compare-recording", async ({ app, page, t }) => {
  await app.open(PRO);
  await openComparison(page, t, "schedule");
  await startRecording(page, t);
});

defineScene("compare-recorded", async ({ app, page, t }) => {
  await app.open(PRO);
  await openComparison(page, t, "schedule");
  await startRecording(page, t, 3);
  await getButton(page, t("practice.compare.stopRecording")).click();
  await getButton(page, t("practice.compare.playBoth")).waitFor();
});

defineScene("compare-denied", async ({ app, page, t }) => {
  await rejectMicrophoneRequests(page);
  await app.open(PRO);
  await openComparison(page, t, "schedule");
  await getButton(page, t("practice.compare.record")).click();
  await page.getByText(t("practice.compare.deniedTitle")).waitFor();
});

defineScene("drill-locked", async ({ app, page, t }) => {
  await app.open({ sql: BOOKMARK_SQL });
  await showBookmarkDrillOptions(page, t);
});

defineScene("drill-offline", async ({ app, page, t }) => {
  await app.open({ ...PRO, sql: BOOKMARK_SQL });
  await app.goOffline();
  await showBookmarkDrillOptions(page, t);
  await startDrill(page, t);
  await page.getByText(t("practice.drill.loadFailed")).waitFor();
});

defineScene("drill-gap", async ({ app, page, t }) => {
  await app.open(PRO);
  await showResults(page, t);
  await openDrillOptions(page, t);
  await page.getByRole("radio", { name: t("practice.drill.units.sentence") }).click();
  await startDrill(page, t);
  await page.getByText(t("player.queue.yourTurn")).waitFor();
});

defineScene("rehearse-locked", async ({ app, page, t }) => {
  await app.open();
  await pasteScript(page, t, "");
});

defineScene("rehearse-script", async ({ app, page, t }) => {
  await app.open(PRO);
  await pasteScript(page, t, TALK);
});

defineScene("rehearse-too-long", async ({ app, page, t }) => {
  await app.open(PRO);
  await pasteScript(page, t, `${TALK}\n\n`.repeat(11));
});

defineScene("rehearse-offline", async ({ app, page, t }) => {
  await app.open(PRO);
  await app.goOffline();
  await pasteScript(page, t, TALK);
  await findHardWords(page, t);
  await page.getByText(t("practice.rehearse.wordListFailed")).waitFor();
});

defineScene("rehearse-discard", async ({ app, page, t }) => {
  await app.open(PRO);
  await pasteScript(page, t, TALK);
  await getButton(page, t("common.back")).click();
});

defineScene("rehearse-picks", async ({ app, page, t }) => {
  await app.open(PRO);
  await showPicks(page, t);
  await page.getByRole("checkbox").nth(2).click();
});

defineScene("rehearse-no-picks", async ({ app, page, t }) => {
  await app.open(PRO);
  await showPicks(page, t, "Good morning and thank you all for coming.");
});

defineScene("rehearse-results", async ({ app, page, t }) => {
  await app.open(PRO);
  await showResults(page, t);
});
