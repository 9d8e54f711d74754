import { installFakeTimers } from "@/testing/fakeTimers";

import { advanceTimers, launchAudiobooks } from "./launchAudiobooks";

const TEXT_LATENCY_MS = 1000;

installFakeTimers();

async function requestSlowChapter(changes: { audioUrl?: string } = {}) {
  const app = await launchAudiobooks();
  const { id, audioUrl } = app.getChapter(1);
  const chapter = { ...app.getChapter(1), ...changes };
  app.api.routes[`/chapters/${id}`] = () =>
    new Promise((resolve) => setTimeout(resolve, TEXT_LATENCY_MS, chapter));
  void app.play(1);
  await advanceTimers();
  return { ...app, audioUrl };
}

async function playStalledStream() {
  const app = await launchAudiobooks();
  const { audioUrl } = app.getChapter(1);
  app.backend.stalledUrls.add(audioUrl);
  await app.play(1);
  return { ...app, audioUrl };
}

test("the stream loads, paused, while the text is requested", async () => {
  const app = await requestSlowChapter();
  expect(app.player.state).toMatchObject({ url: app.audioUrl, status: "ready", isPlaying: false });
});

test("the preloaded stream plays without a second load", async () => {
  const app = await requestSlowChapter();
  app.fileStore.faults.set(app.audioUrl, "stall");
  await advanceTimers(TEXT_LATENCY_MS);
  expect(app.backend.engines).toMatchObject([{ source: { url: app.audioUrl }, isPlaying: true }]);
});

test("the chapter's own audioUrl replaces that of an outdated book list", async () => {
  const audioUrl = "https://media.test/imported-again.m4a";
  const app = await requestSlowChapter({ audioUrl });
  await advanceTimers(TEXT_LATENCY_MS);
  expect(app.backend.playingUrls).toEqual([audioUrl]);
});

test("a cached chapter does not load its stream", async () => {
  const app = await launchAudiobooks();
  await app.cache.download(app.getChapter(1), { reason: "user" });
  await app.play(1);
  expect(app.backend.engines).toMatchObject([{ source: { url: expect.stringMatching(/^file:/) } }]);
});

test("the download waits until the stream has loaded", async () => {
  const app = await playStalledStream();
  expect(app.fileStore.requestedUrls).toEqual([]);
  app.backend.getEngine(app.audioUrl).events.onReady();
  await advanceTimers();
  expect(app.getStates()[0]).toBe("cached");
});

test("a chapter that is closed before its stream has loaded is not downloaded", async () => {
  const app = await playStalledStream();
  app.session.close();
  await advanceTimers();
  expect(app.fileStore.requestedUrls).toEqual([]);
});

test("playing a distant chapter cancels the previous prefetches at once", async () => {
  const app = await launchAudiobooks();
  app.fileStore.faults.set(app.getChapter(2).audioUrl, "stall");
  await app.play(1);
  app.backend.stalledUrls.add(app.getChapter(4).audioUrl);
  await app.play(4);
  expect(app.getStates()).toEqual(["cached", "none", "none", "none"]);
});

test("a network event on the same Wi-Fi does not restore a removed chapter", async () => {
  const app = await launchAudiobooks();
  await app.play(1);
  await app.cache.remove(app.getChapter(2).id);
  app.setWifi(true);
  await advanceTimers();
  expect(app.getStates()).toEqual(["cached", "none", "cached", "none"]);
});
