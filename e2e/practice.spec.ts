import type { Page, Request } from "@playwright/test";

import { countScriptWords } from "../src/domain/script/scriptLimits";
import { getButton, goBack } from "./support/controls";
import { API_URL, expect, test } from "./support/fixtures";
import {
  confirmPicks,
  findHardWords,
  getScriptField,
  openComparison,
  openDrillOptions,
  pasteScript,
  rejectMicrophoneRequests,
  startDrill,
  startRecording,
  TALK,
} from "./support/practice";
import { buildPlaylistSql, fetchFirstHits, openSaved } from "./support/saved";
import { getPlaybackEvents, recordPlaybackEvents } from "./support/search";
import { fetchStory, playStory } from "./support/stories";

declare global {
  var playedAudioUrls: string[];
  var tapCount: number;
}

/** expo-audio's elements are outside the document, so their events cannot be captured there. */
async function recordAudioPlayback(page: Page) {
  await page.addInitScript(() => {
    globalThis.playedAudioUrls = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLAudioElement.prototype.play = async function () {
      await play.call(this);
      if (playedAudioUrls.at(-1) !== this.src) playedAudioUrls.push(this.src);
    };
  });
}

/** Records every HTTP request and WebSocket frame that leaves the page. */
function recordTraffic(page: Page) {
  const requests: Request[] = [];
  const sentFrames: (string | Buffer)[] = [];
  page.on("request", (request) => request.url().startsWith("http") && requests.push(request));
  page.on("websocket", (socket) => {
    socket.on("framesent", ({ payload }) => sentFrames.push(payload));
  });
  return { requests, sentFrames };
}

test("practice: say it and compare plays both voices, uploads nothing and deletes the recording", async ({
  app,
  page,
  t,
}) => {
  const { requests, sentFrames } = recordTraffic(page);
  await recordAudioPlayback(page);
  await app.open({ subscription: "active" });
  await openComparison(page, t, "water");

  await startRecording(page, t);
  await getButton(page, t("practice.compare.stopRecording")).click();
  await expect
    .poll(() => page.evaluate(() => playedAudioUrls))
    .toEqual([expect.stringMatching(/\.mp4$/), expect.stringMatching(/^blob:/)]);
  const readRecordingSize = () =>
    page.evaluate(async () => (await (await fetch(playedAudioUrls[1]!)).blob()).size);
  expect(await readRecordingSize()).toBeGreaterThan(1000);

  await getButton(page, t("practice.compare.recordAgain")).click();
  await getButton(page, t("practice.compare.stopRecording")).waitFor();
  await getButton(page, t("common.close")).click();
  await getButton(page, t("practice.compare.title")).waitFor();
  await expect(readRecordingSize()).rejects.toThrow("Failed to fetch");
  await expect.poll(() => page.evaluate(() => earshotDev.recordingUrls)).toEqual([]);
  expect(new Set(requests.map((request) => request.method()))).toEqual(new Set(["GET"]));
  expect(sentFrames).toEqual([]);
});

test("practice: on a story's sentence, a refused microphone has its own state", async ({
  app,
  page,
  t,
}) => {
  await rejectMicrophoneRequests(page);
  await app.open({ subscription: "active" });
  const story = await fetchStory(page, 0);
  await playStory(page, t, story);
  await getButton(page, t("practice.compare.title")).click();
  const sentence = await page
    .getByRole("group", { name: t("practice.compare.speaker") })
    .innerText();
  expect(story.transcript.filter(({ text }) => sentence.includes(text))).toHaveLength(1);

  await getButton(page, t("practice.compare.record")).click();
  await expect(getButton(page, t("practice.compare.openSettings"))).toBeVisible();
});

test("practice: a playlist drill continues after a purchase and needs no taps", async ({
  app,
  page,
  t,
  request,
}) => {
  const hits = await fetchFirstHits(request, ["water", "squirrel"]);
  await recordPlaybackEvents(page);
  await app.open({ sql: buildPlaylistSql("Talk", hits) });
  await openSaved(page, t, "playlists");
  await page.getByText("Talk", { exact: true }).click();
  await openDrillOptions(page, t);
  await page.getByRole("radio", { name: t("practice.drill.gaps.short") }).click();
  await startDrill(page, t);
  await getButton(page, t("paywall.startTrial", { count: 3 })).click();

  await expect(page.getByText(t("player.queue.yourTurn"))).toBeVisible();
  await expect(page.getByText(t("player.queue.finished"))).toBeVisible({ timeout: 20_000 });
  const playedUrls = (await getPlaybackEvents(page, "pause")).map(({ url }) => url);
  expect(playedUrls).toEqual(hits.flatMap(({ clip }) => [clip.videoUrl, clip.videoUrl]));
});

test("practice: four taps lead from a pasted 500-word talk to a playing drill", async ({
  app,
  page,
  t,
}) => {
  expect(countScriptWords(TALK)).toBe(500);
  await recordPlaybackEvents(page);
  await app.open({ subscription: "active" });
  await pasteScript(page, t, TALK);
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener("pointerdown", () => (tapCount += 1), true);
  });

  await findHardWords(page, t);
  await confirmPicks(page, t);
  await openDrillOptions(page, t);
  await startDrill(page, t);

  await expect.poll(() => getPlaybackEvents(page, "playing")).not.toEqual([]);
  await expect(page.getByText(t("player.queue.yourTurn"))).toBeVisible();
  expect(await page.evaluate(() => tapCount)).toBe(4);
});

test("practice: a rehearsal sends only the confirmed words, in one request", async ({
  app,
  page,
  t,
}) => {
  await app.open({ subscription: "active" });
  const { requests, sentFrames } = recordTraffic(page);
  await pasteScript(page, t, TALK);
  await findHardWords(page, t);
  await expect(page.getByRole("checkbox", { name: "Siobhan Nguyen" })).toBeChecked();
  await getButton(page, t("practice.rehearse.selectNone")).click();
  await page.getByRole("checkbox", { name: "Worcestershire" }).click();
  await getButton(page, t("practice.rehearse.addWord")).click();
  await page.getByRole("textbox", { name: t("practice.rehearse.termLabel") }).fill("choir");
  await getButton(page, t("common.save")).click();
  await getButton(page, t("practice.rehearse.lookUp", { count: 2 })).click();
  await getButton(page, t("practice.rehearse.makePlaylist")).click();
  await getButton(page, t("practice.rehearse.openPlaylist")).click();
  await expect(getButton(page, t("saved.playAll"))).toBeVisible();

  const sentRequests = requests
    .filter((request) => request.resourceType() !== "image")
    .map((request) => [request.url(), request.postDataJSON()])
    .filter(([url]) => !url.includes("/word-of-the-day"));
  expect(sentRequests).toEqual([
    [`${API_URL}/common-words?lang=en`, null],
    [`${API_URL}/pronunciations`, { lang: "en", terms: ["choir", "Worcestershire"] }],
  ]);
  expect(sentFrames).toEqual([]);
});

test("practice: an overlong script is refused, and is discarded only after a question", async ({
  app,
  page,
  t,
}) => {
  const script = "word ".repeat(5001);
  await app.open({ subscription: "active" });
  await pasteScript(page, t, script);
  await expect(page.getByText(t("practice.rehearse.tooLong", { limit: 5000 }))).toBeVisible();
  await goBack(page, t);
  await getButton(page, t("common.cancel")).click();
  await expect(getScriptField(page, t)).toHaveValue(script);
  await goBack(page, t);
  await getButton(page, t("practice.rehearse.discard")).click();
  await expect(page.getByRole("searchbox")).toBeVisible();
});
