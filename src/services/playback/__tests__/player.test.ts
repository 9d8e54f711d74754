import { LOAD_TIMEOUT_MS } from "../mediaConnection";
import { createPlaybackService } from "../playbackService";
import { WHOLE_SOURCE } from "../playerState";
import { FakeMediaBackend } from "./fakeMediaBackend";

const URL = "clip.mp4";
const RANGE = { startMs: 1000, endMs: 1730 };
const SPEEDS = [0.5, 0.75, 1, 1.5, 2];
const MAX_OVERSHOOT_MS = 60;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createLoadedPlayer(backend = new FakeMediaBackend()) {
  const player = createPlaybackService(backend).createPlayer();
  player.load({ kind: "video", url: URL });
  await jest.advanceTimersByTimeAsync(0);
  return { player, backend, engine: backend.getEngine(URL) };
}

function createStalledBackend() {
  const backend = new FakeMediaBackend();
  backend.stalledUrls.add(URL);
  return backend;
}

test("commands issued while loading are deferred until the source is ready", async () => {
  const { player, engine } = await createLoadedPlayer(createStalledBackend());
  player.playFrom(9050);
  expect(engine.isPlaying).toBe(false);

  engine.events.onReady();
  expect([engine.isPlaying, engine.getPositionMs()]).toEqual([true, 9050]);
});

test("the position is published every 100 ms", async () => {
  const { player } = await createLoadedPlayer();
  player.play();
  const positions: number[] = [];
  player.store.subscribe((state) => positions.push(state.positionMs));
  jest.advanceTimersByTime(350);
  expect(positions).toEqual([100, 200, 300]);
});

test.each(SPEEDS)("a range stops within 60 ms of its end at speed %d", async (speed) => {
  const { player, engine } = await createLoadedPlayer();
  player.setRate(speed);
  const result = player.playRange(RANGE);
  jest.advanceTimersByTime(3000);
  await expect(result).resolves.toBe("completed");
  expect(Math.abs(engine.getPositionMs() - RANGE.endMs)).toBeLessThanOrEqual(MAX_OVERSHOOT_MS);
});

test.each(SPEEDS)("a loop restarts within 60 ms of its end at speed %d", async (speed) => {
  const { player, engine } = await createLoadedPlayer();
  player.setRate(speed);
  player.setLoop(RANGE);
  player.play();
  jest.advanceTimersByTime(5000);
  const overshoots = engine.seeks.slice(1).map((seek) => Math.abs(seek.fromMs - RANGE.endMs));
  expect(overshoots.length).toBeGreaterThanOrEqual(3);
  expect(Math.max(...overshoots)).toBeLessThanOrEqual(MAX_OVERSHOOT_MS);
});

test("a loop advances on player events when timers are stopped", async () => {
  const { player, engine } = await createLoadedPlayer();
  player.setLoop(RANGE);
  player.play();
  jest.setSystemTime(Date.now() + 750);
  engine.events.onProgress();
  expect(engine.getPositionMs()).toBe(RANGE.startMs);
});

test("a loop restarts when the source ends before the range does", async () => {
  const { player, engine } = await createLoadedPlayer();
  player.setLoop(RANGE);
  player.play();
  jest.advanceTimersByTime(700);
  engine.pause();
  engine.events.onEnd();
  expect([engine.isPlaying, engine.getPositionMs()]).toEqual([true, RANGE.startMs]);
});

test("a seek outside the loop ends it", async () => {
  const { player } = await createLoadedPlayer();
  player.setLoop(RANGE);
  player.seekTo(5000);
  expect(player.state.loopRange).toBeNull();
});

test("the stale position of an asynchronous seek does not end a range", async () => {
  const { player, engine } = await createLoadedPlayer();
  player.playFrom(5000);
  engine.seekLatencyMs = 250;
  void player.playRange(RANGE);
  jest.advanceTimersByTime(500);
  expect(player.state).toMatchObject({ isPlaying: true, positionMs: 1250 });
});

test("a paused range continues to its end", async () => {
  const { player } = await createLoadedPlayer();
  const result = player.playRange(RANGE);
  player.pause();
  jest.advanceTimersByTime(5000);
  player.play();
  jest.advanceTimersByTime(800);
  await expect(result).resolves.toBe("completed");
});

test("the whole source completes at its end", async () => {
  const { player, engine } = await createLoadedPlayer();
  const result = player.playRange(WHOLE_SOURCE);
  engine.events.onEnd();
  await expect(result).resolves.toBe("completed");
});

test("a speed change keeps the position", async () => {
  const { player } = await createLoadedPlayer();
  player.play();
  jest.advanceTimersByTime(1000);
  player.setRate(0.5);
  jest.advanceTimersByTime(1000);
  expect(player.state.positionMs).toBe(1500);
});

test("a speed change does not start a paused player", async () => {
  const { player, engine } = await createLoadedPlayer();
  player.setRate(0.5);
  expect(engine.isPlaying).toBe(false);
});

test("an external pause is published with its position", async () => {
  const { player, engine } = await createLoadedPlayer();
  player.play();
  jest.advanceTimersByTime(1234);
  engine.pause();
  engine.events.onPlayingChange(false);
  expect(player.state).toMatchObject({ isPlaying: false, positionMs: 1234 });
});

test("the late event of an earlier pause does not stop playback", async () => {
  const { player, engine } = await createLoadedPlayer();
  player.play();
  player.pause();
  player.play();
  engine.events.onPlayingChange(false);
  expect(engine.isPlaying).toBe(true);
});

test("a source that never loads fails after the timeout", async () => {
  const { player } = await createLoadedPlayer(createStalledBackend());
  const result = player.playRange(RANGE);
  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
  await expect(result).resolves.toBe("failed");
});

test("a stall during playback fails after the timeout", async () => {
  const { player, engine } = await createLoadedPlayer();
  player.play();
  engine.events.onBuffering();
  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
  expect(player.state.status).toBe("error");
});

test("a reload after an error resumes at the same position", async () => {
  const { player, backend, engine } = await createLoadedPlayer();
  player.playFrom(4000);
  engine.events.onError();
  player.reload();
  await jest.advanceTimersByTimeAsync(0);
  expect(backend.getEngine(URL).getPositionMs()).toBe(4000);
});

test("unloading releases the engine and leaves no timer", async () => {
  const { player, engine } = await createLoadedPlayer();
  player.play();
  player.unload();
  expect([engine.isReleased, jest.getTimerCount()]).toEqual([true, 0]);
});
