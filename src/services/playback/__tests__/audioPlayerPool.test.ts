import { Platform } from "react-native";

import { AudioPlayerPool } from "../audioPlayerPool";
import type { MediaSource } from "../mediaBackend";

const CHAPTER: MediaSource = { kind: "audio", url: "one.m4a", lockScreen: { title: "One" } };

afterEach(() => jest.restoreAllMocks());

async function openAndCloseChapter(platform: "ios" | "android") {
  jest.replaceProperty(Platform, "OS", platform);
  const pool = new AudioPlayerPool();
  pool.releasePlayer(pool.acquirePlayer(CHAPTER), CHAPTER);
  await Promise.resolve();
  return { pool, nativePlayers: jest.requireMock("expo-audio").audioPlayers };
}

test("Android releases the lock-screen player when no chapter follows", async () => {
  const { nativePlayers } = await openAndCloseChapter("android");
  expect(nativePlayers[0].isReleased).toBe(true);
});

test("iOS removes the closed chapter's source, so that the lock screen cannot play it", async () => {
  const { nativePlayers } = await openAndCloseChapter("ios");
  expect(nativePlayers[0].source).toEqual({});
});

test("iOS activates the lock screen only once, although the chapter is reopened", async () => {
  const { pool, nativePlayers } = await openAndCloseChapter("ios");
  pool.acquirePlayer(CHAPTER);
  expect(nativePlayers).toMatchObject([{ source: CHAPTER.url }]);
  expect(nativePlayers[0].setActiveForLockScreen).toHaveBeenCalledTimes(1);
});
