import { createPlaybackService } from "../playbackService";
import { FakeMediaBackend } from "./fakeMediaBackend";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createPlayers() {
  const backend = new FakeMediaBackend();
  const service = createPlaybackService(backend);
  const [clip, chapter] = [service.createPlayer(), service.createPlayer()];
  clip.load({ kind: "video", url: "clip.mp4" });
  chapter.load({ kind: "audio", url: "chapter.m4a" });
  await jest.advanceTimersByTimeAsync(0);
  return { backend, service, clip, chapter };
}

test("only the most recently started source plays", async () => {
  const { backend, clip, chapter } = await createPlayers();
  for (let switchCount = 0; switchCount < 20; switchCount += 1) {
    const player = switchCount % 2 === 0 ? clip : chapter;
    player.play();
    expect(backend.playingUrls).toEqual([player.state.url]);
  }
});

test("disconnecting the headphones pauses playback", async () => {
  const { backend, chapter } = await createPlayers();
  chapter.play();
  backend.disconnectHeadphones();
  expect(backend.playingUrls).toEqual([]);
});

test("a suspended player resumes after another source has played", async () => {
  const { backend, service, clip, chapter } = await createPlayers();
  clip.play();
  const resume = service.suspend();
  chapter.play();
  resume();
  expect(backend.playingUrls).toEqual(["clip.mp4"]);
});

test("a player that was already paused does not resume", async () => {
  const { backend, service, clip } = await createPlayers();
  clip.play();
  clip.pause();
  service.suspend()();
  expect(backend.playingUrls).toEqual([]);
});

test("a player whose screen lost focus while it was suspended does not resume", async () => {
  const { backend, service, clip } = await createPlayers();
  clip.play();
  const resume = service.suspend();
  clip.pause();
  resume();
  expect(backend.playingUrls).toEqual([]);
});

test("playback after a recording leaves the recording session", async () => {
  const { backend, service, clip } = await createPlayers();
  clip.play();
  await service.prepareRecording();
  expect(backend.allowsRecording).toBe(true);
  clip.play();
  expect(backend.allowsRecording).toBe(false);
});
