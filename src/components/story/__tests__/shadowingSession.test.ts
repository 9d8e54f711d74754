import { getSentenceRange } from "@/domain/transcript";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { installFakeTimers } from "@/testing/fakeTimers";
import { createStory } from "@/testing/storyFactory";

import { ShadowingSession } from "../shadowingSession";

const { transcript, videoUrl } = createStory("a");
const FIRST_END_MS = 1700;
const FIRST_DURATION_MS = 1200;

installFakeTimers();

async function startShadowing(rate = 1) {
  const backend = new FakeMediaBackend();
  const player = createPlaybackService(backend).createPlayer();
  const session = new ShadowingSession(player, transcript);
  player.load({ kind: "video", url: videoUrl });
  player.setRate(rate);
  session.connect();
  session.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  player.play();
  return { player, session, engine: backend.getEngine(videoUrl) };
}

test.each([1, 0.5])("at speed %d, the pause lasts as long as the sentence did", async (rate) => {
  const { engine } = await startShadowing(rate);
  await jest.advanceTimersByTimeAsync(FIRST_END_MS / rate);
  await jest.advanceTimersByTimeAsync(FIRST_DURATION_MS / rate - 1);
  expect([engine.isPlaying, engine.getPositionMs()]).toEqual([false, FIRST_END_MS]);
  await jest.advanceTimersByTimeAsync(1);
  expect([engine.isPlaying, engine.getPositionMs()]).toEqual([
    true,
    getSentenceRange(transcript, 1).startMs,
  ]);
});

test("a looped sentence repeats after each pause", async () => {
  const { player, engine } = await startShadowing();
  const range = getSentenceRange(transcript, 0);
  player.setLoop(range);
  await jest.advanceTimersByTimeAsync(range.endMs - range.startMs + FIRST_DURATION_MS);
  expect([engine.isPlaying, engine.getPositionMs()]).toEqual([true, range.startMs]);
});

test("after a seek, playback pauses at the end of the new sentence", async () => {
  const { player, engine } = await startShadowing();
  player.seekTo(3000);
  await jest.advanceTimersByTimeAsync(1000);
  expect([engine.isPlaying, engine.getPositionMs()]).toEqual([false, 3800]);
});

test("a cancelled pause does not resume playback", async () => {
  const { session, engine } = await startShadowing();
  await jest.advanceTimersByTimeAsync(FIRST_END_MS);
  session.cancelGap();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(engine.getPositionMs()).toBe(FIRST_END_MS);
});

test.each([1000, 2000])("playback is continuous after disabling at %d ms", async (elapsedMs) => {
  const { session, engine } = await startShadowing();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  session.setEnabled(false);
  await jest.advanceTimersByTimeAsync(3000);
  expect(engine.getPositionMs()).toBe(Math.min(elapsedMs, FIRST_END_MS) + 3000);
});
