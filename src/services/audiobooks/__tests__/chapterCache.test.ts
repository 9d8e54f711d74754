import { AUDIO_BYTES, createAudiobookFixture } from "@/testing/audiobookFactory";
import { installFakeTimers } from "@/testing/fakeTimers";

import { advanceTimers, launchAudiobooks } from "./launchAudiobooks";

const TWO_CHAPTERS_BYTES = 2.5 * AUDIO_BYTES;

installFakeTimers();

test("playing on Wi-Fi caches the chapter and the next two", async () => {
  const app = await launchAudiobooks();
  await app.play(1);
  expect(app.getStates()).toEqual(["cached", "cached", "cached", "none"]);
});

test("playing on mobile data caches only the chapter", async () => {
  const app = await launchAudiobooks();
  app.setWifi(false);
  await app.play(1);
  expect(app.getStates()).toEqual(["cached", "none", "none", "none"]);
});

test("the prefetch starts when Wi-Fi connects", async () => {
  const app = await launchAudiobooks();
  app.setWifi(false);
  await app.play(1);
  app.setWifi(true);
  await advanceTimers();
  expect(app.getStates()).toEqual(["cached", "cached", "cached", "none"]);
});

test("losing Wi-Fi cancels a prefetch, but not a download that the user asked for", async () => {
  const app = await launchAudiobooks();
  app.fileStore.faults.set(app.getChapter(2).audioUrl, "stall");
  await app.play(1);
  void app.cache.download(app.getChapter(4), { reason: "user" });
  app.setWifi(false);
  await advanceTimers();
  expect(app.getStates()).toEqual(["cached", "none", "none", "cached"]);
});

test("a chapter that is played during its prefetch downloads once, also without Wi-Fi", async () => {
  const app = await launchAudiobooks();
  const { audioUrl } = app.getChapter(2);
  app.fileStore.faults.set(audioUrl, "stall");
  await app.play(1);
  await app.play(2);
  app.setWifi(false);
  await advanceTimers();
  app.fileStore.resumeDownload(audioUrl);
  await advanceTimers();
  expect(app.getStates()[1]).toBe("cached");
  expect(app.fileStore.requestedUrls.filter((url) => url === audioUrl)).toHaveLength(1);
});

test("the least recently played chapter is evicted, with its files", async () => {
  const app = await launchAudiobooks(createAudiobookFixture(), TWO_CHAPTERS_BYTES);
  app.setWifi(false);
  for (const index of [1, 2, 1, 3]) await app.play(index);
  expect(app.getStates()).toEqual(["cached", "none", "cached", "none"]);
  expect(app.fileStore.files.size).toBe(4);
});

test("a prefetch evicts neither the playing chapter nor the next one", async () => {
  const app = await launchAudiobooks(createAudiobookFixture(), TWO_CHAPTERS_BYTES);
  await app.play(1);
  expect(app.getStates().slice(0, 2)).toEqual(["cached", "cached"]);
});

test("a failed download evicts nothing", async () => {
  const app = await launchAudiobooks(createAudiobookFixture(), TWO_CHAPTERS_BYTES);
  app.setWifi(false);
  app.fileStore.faults.set(app.getChapter(3).audioUrl, "disconnect");
  for (const index of [1, 2, 3]) await app.play(index);
  expect(app.getStates()).toEqual(["cached", "cached", "failed", "none"]);
});

test("transcript, quiz and vocabulary are read offline after a restart", async () => {
  const firstLaunch = await launchAudiobooks();
  await firstLaunch.play(1);
  firstLaunch.goOffline();
  const app = await launchAudiobooks(firstLaunch.fixture);
  const content = await app.cache.loadChapter(app.getChapter(2).id);
  expect(content).toEqual({ chapter: app.getChapter(2), localAudioUri: expect.any(String) });
});
