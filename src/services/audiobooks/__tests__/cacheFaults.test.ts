import { REQUEST_TIMEOUT_MS } from "@/data/apiClient";
import { AUDIO_BYTES, createAudiobookFixture } from "@/testing/audiobookFactory";
import { installFakeTimers } from "@/testing/fakeTimers";

import { advanceTimers, launchAudiobooks, type Fixture } from "./launchAudiobooks";

installFakeTimers();
afterEach(() => jest.restoreAllMocks());

/** Without Wi-Fi there is no prefetch, so chapter 1 is the only download. */
async function launchOnMobileData(limitBytes?: number) {
  const app = await launchAudiobooks(createAudiobookFixture(), limitBytes);
  app.setWifi(false);
  return { ...app, audioUrl: app.getChapter(1).audioUrl, getState: () => app.getStates()[0] };
}

function findFileName({ fileStore }: Fixture, extension: string): string {
  return [...fileStore.files.keys()].find((name) => name.endsWith(extension))!;
}

describe.each([
  ["the connection drops mid-download", "disconnect"],
  ["the body ends early without an error", "truncate"],
  ["the server sends an error page with status 200", "errorPage"],
] as const)("when %s", (_, fault) => {
  test("the download fails, leaves no file, and the stream plays on", async () => {
    const app = await launchOnMobileData();
    app.fileStore.faults.set(app.audioUrl, fault);
    await app.play(1);
    expect(app.getState()).toBe("failed");
    expect(app.fileStore.files.size).toBe(0);
    expect(app.backend.playingUrls).toEqual([app.audioUrl]);
  });

  test("the next play downloads again", async () => {
    const app = await launchOnMobileData();
    app.fileStore.faults.set(app.audioUrl, fault);
    await app.play(1);
    app.fileStore.faults.clear();
    app.player.pause();
    app.player.play();
    await advanceTimers();
    expect(app.getState()).toBe("cached");
  });
});

test("a download that receives nothing for 15 s fails", async () => {
  const app = await launchOnMobileData();
  app.fileStore.faults.set(app.audioUrl, "stall");
  await app.play(1);
  await advanceTimers(REQUEST_TIMEOUT_MS);
  expect(app.getState()).toBe("failed");
});

test("an error page in place of the chapter's text is not cached", async () => {
  const app = await launchOnMobileData();
  app.api.routes[`/chapters/${app.getChapter(1).id}`] = () => "<html>Sign in</html>";
  await app.cache.download(app.getChapter(1), { reason: "user" });
  expect(app.getState()).toBe("failed");
});

test("after a kill mid-download, the chapter is failed and its partial file is gone", async () => {
  const killedApp = await launchOnMobileData();
  killedApp.fileStore.faults.set(killedApp.audioUrl, "stall");
  await killedApp.play(1);
  expect(killedApp.fileStore.files.size).toBe(1);

  const app = await launchAudiobooks(killedApp.fixture);
  expect(app.getStates()[0]).toBe("failed");
  expect(app.fileStore.files.size).toBe(0);
});

test.each([
  ["the audio", AUDIO_BYTES - 1],
  ["the transcript", AUDIO_BYTES + 1],
])("a disk too full for %s fails the download, not playback", async (_, capacityBytes) => {
  const app = await launchOnMobileData();
  app.fileStore.capacityBytes = capacityBytes;
  await app.play(1);
  expect(app.getState()).toBe("failed");
  expect(app.fileStore.files.size).toBe(0);
  expect(app.backend.playingUrls).toEqual([app.audioUrl]);
});

test("a database that cannot be written does not stop playback", async () => {
  const app = await launchOnMobileData();
  jest.spyOn(console, "warn").mockImplementation();
  await app.database.runStatement("PRAGMA query_only = ON");
  await app.play(1);
  await advanceTimers(5000);
  expect(app.player.state).toMatchObject({ isPlaying: true, positionMs: 5000 });
});

describe.each([".m4a", ".json"])("when a cached %s file is missing", (extension) => {
  async function launchWithMissingFile() {
    const app = await launchOnMobileData();
    await app.play(1);
    app.session.close();
    app.fileStore.files.delete(findFileName(app, extension));
    return app;
  }

  test("the next launch drops the chapter and its other file", async () => {
    const app = await launchAudiobooks((await launchWithMissingFile()).fixture);
    expect(app.getStates()[0]).toBe("none");
    expect(app.fileStore.files.size).toBe(0);
  });

  test("playing online downloads it again", async () => {
    const app = await launchWithMissingFile();
    await app.play(1);
    expect(app.backend.playingUrls).toEqual([`file:///chapters/${findFileName(app, ".m4a")}`]);
  });

  test("playing offline stops marking it as cached", async () => {
    const app = await launchWithMissingFile();
    app.goOffline();
    await app.play(1);
    expect(app.getState()).toBe("failed");
    expect(app.session.store.getState().current?.status).toBe("unavailable");
  });
});

test("a cached file that the player rejects is replaced by the stream", async () => {
  const app = await launchOnMobileData();
  await app.play(1);
  await advanceTimers(4000);
  app.backend.getEngine(app.player.state.url!).events.onError();
  await advanceTimers();
  expect(app.getState()).toBe("failed");
  expect(app.player.state).toMatchObject({ url: app.audioUrl, isPlaying: true, positionMs: 4000 });
});

test("Clear cache during playback keeps only the chapter that is playing", async () => {
  const app = await launchAudiobooks();
  await app.play(1);
  app.goOffline();
  await app.session.clearCache();
  await advanceTimers();
  expect(app.getStates()).toEqual(["cached", "none", "none", "none"]);
  expect(app.backend.playingUrls).toEqual([`file:///chapters/${findFileName(app, ".m4a")}`]);
});

test("Clear cache during a pause removes every file, and the chapter resumes as a stream", async () => {
  const app = await launchOnMobileData();
  await app.play(1);
  await advanceTimers(4000);
  app.player.pause();
  await app.session.clearCache();
  await advanceTimers();
  app.player.play();
  await advanceTimers();
  expect(app.fileStore.files.size).toBe(0);
  expect(app.player.state).toMatchObject({ url: app.audioUrl, isPlaying: true, positionMs: 4000 });
});

test("Clear cache during a download cancels it and starts no prefetch", async () => {
  const app = await launchAudiobooks();
  const { audioUrl } = app.getChapter(1);
  app.fileStore.faults.set(audioUrl, "stall");
  await app.play(1);
  await app.session.clearCache();
  app.fileStore.resumeDownload(audioUrl);
  await advanceTimers();
  expect(app.getStates()).toEqual(["none", "none", "none", "none"]);
  expect(app.fileStore.files.size).toBe(0);
  expect(app.backend.playingUrls).toEqual([audioUrl]);
});

test("a chapter larger than the limit streams and is never downloaded", async () => {
  const app = await launchOnMobileData(AUDIO_BYTES - 1);
  await app.play(1);
  expect(app.getState()).toBe("failed");
  expect(app.fileStore.requestedUrls).toEqual([]);
  expect(app.backend.playingUrls).toEqual([app.audioUrl]);
});
