import { installFakeTimers } from "@/testing/fakeTimers";

import { advanceTimers, launchAudiobooks } from "./launchAudiobooks";

type App = Awaited<ReturnType<typeof launchAudiobooks>>;

installFakeTimers();

const getEngine = (app: App) => app.backend.getEngine(app.player.state.url!);
const getOpenIndex = (app: App) => app.session.store.getState().current?.summary.index;

async function endChapter(app: App) {
  getEngine(app).events.onEnd();
  await advanceTimers();
}

async function launchStreaming() {
  const app = await launchAudiobooks();
  const { audioUrl } = app.getChapter(1);
  app.fileStore.faults.set(audioUrl, "stall");
  await app.play(1);
  async function finishDownload() {
    app.fileStore.resumeDownload(audioUrl);
    await advanceTimers();
  }
  return { ...app, finishDownload };
}

test("a chapter plays in the background with its title on the lock screen", async () => {
  const app = await launchAudiobooks();
  await app.play(2);
  expect(getEngine(app).source).toMatchObject({
    playsInBackground: true,
    lockScreen: { title: "2. Part 2", artist: "Emma", artworkUrl: app.book.coverUrl },
  });
});

test("after a kill at 12:34, the chapter resumes within 3 s of there", async () => {
  const killedApp = await launchAudiobooks();
  await killedApp.play(1);
  killedApp.player.seekTo(744_000);
  await advanceTimers(10_000);
  jest.clearAllTimers();

  const app = await launchAudiobooks(killedApp.fixture);
  await app.play(1);
  expect(app.player.state.positionMs).toBeGreaterThanOrEqual(751_000);
  expect(app.player.state.positionMs).toBeLessThanOrEqual(754_000);
});

test("unplugging headphones pauses and saves the position", async () => {
  const app = await launchAudiobooks();
  await app.play(1);
  await advanceTimers(1500);
  getEngine(app).events.onPlayingChange(false);
  await advanceTimers();
  expect(app.player.state.isPlaying).toBe(false);
  expect(app.progress.getProgress(app.getChapter(1).id).positionMs).toBe(1500);
});

test("a finished download takes over at the same position, speed and loop", async () => {
  const app = await launchStreaming();
  const loopRange = { startMs: 180_000, endMs: 190_000 };
  app.player.setRate(1.5);
  app.player.setLoop(loopRange);
  await advanceTimers(2000);
  await app.finishDownload();
  expect(app.backend.playingUrls).toEqual([expect.stringMatching(/^file:/)]);
  expect(app.player.state).toMatchObject({ positionMs: 183_000, rate: 1.5, loopRange });
});

test("a download that finishes while Word Sheet is open does not cancel the resume", async () => {
  const app = await launchStreaming();
  const resumePlayback = app.services.playback.suspend();
  await app.finishDownload();
  resumePlayback();
  await advanceTimers();
  expect(app.backend.playingUrls).toEqual([expect.stringMatching(/^file:/)]);
});

test("Retry resumes a stream that failed, from its position", async () => {
  const app = await launchStreaming();
  await advanceTimers(2000);
  getEngine(app).events.onError();
  await app.play(1);
  expect(app.player.state).toMatchObject({ status: "ready", isPlaying: true, positionMs: 2000 });
});

test("the end of a chapter finishes it and starts the next", async () => {
  const app = await launchAudiobooks();
  await app.play(1);
  await advanceTimers(5000);
  await endChapter(app);
  expect(app.progress.getProgress(app.getChapter(1).id)).toMatchObject({
    isFinished: true,
    positionMs: 0,
  });
  expect(getOpenIndex(app)).toBe(2);
  expect(app.player.state).toMatchObject({ isPlaying: true, positionMs: 0 });
});

test("the last chapter stays open and silent after its end", async () => {
  const app = await launchAudiobooks();
  await app.play(4);
  await endChapter(app);
  expect([getOpenIndex(app), app.backend.playingUrls]).toEqual([4, []]);
});

test("a slow chapter does not replace one that was chosen after it", async () => {
  const app = await launchAudiobooks();
  const slowChapter = app.getChapter(1);
  app.api.routes[`/chapters/${slowChapter.id}`] = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, slowChapter));
  void app.play(1);
  await app.play(4);
  await advanceTimers(1000);
  expect(getOpenIndex(app)).toBe(4);
});

test("switching between a clip and a chapter 20 times plays one at a time", async () => {
  const app = await launchAudiobooks();
  const clipPlayer = app.services.playback.createPlayer();
  clipPlayer.load({ kind: "audio", url: "clip.m4a" });
  for (let count = 0; count < 20; count++) {
    await app.play(1);
    expect(app.backend.playingUrls).toEqual([app.player.state.url]);
    clipPlayer.play();
    expect(app.backend.playingUrls).toEqual(["clip.m4a"]);
  }
});

describe("the sleep timer", () => {
  test("pauses when its duration has passed, and not before", async () => {
    const app = await launchAudiobooks();
    await app.play(1);
    app.session.sleepTimer.setSetting(30);
    app.clock.advanceHours(0.49);
    await advanceTimers(200);
    expect(app.player.state.isPlaying).toBe(true);
    app.clock.advanceHours(0.02);
    await advanceTimers(200);
    expect(app.player.state.isPlaying).toBe(false);
  });

  test("does not stop a later playback if it ran out during a pause", async () => {
    const app = await launchAudiobooks();
    await app.play(1);
    app.session.sleepTimer.setSetting(5);
    app.player.pause();
    app.clock.advanceHours(1);
    await app.play(1);
    await advanceTimers(200);
    expect(app.player.state.isPlaying).toBe(true);
  });

  test("stops at the end of the chapter", async () => {
    const app = await launchAudiobooks();
    await app.play(1);
    app.session.sleepTimer.setSetting("chapterEnd");
    await endChapter(app);
    expect([getOpenIndex(app), app.backend.playingUrls]).toEqual([1, []]);
  });
});
