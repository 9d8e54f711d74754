import { expoMediaBackend } from "../expoMediaBackend";
import { createPlaybackService } from "../playbackService";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function loadVideo() {
  const player = createPlaybackService(expoMediaBackend).createPlayer();
  player.load({ kind: "video", url: "clip.mp4", startMs: 9050 });
  return { player, nativePlayer: jest.requireMock("expo-video").videoPlayers.at(-1) };
}

function loadAudio() {
  const player = createPlaybackService(expoMediaBackend).createPlayer();
  player.load({ kind: "audio", url: "chapter.m4a", startMs: 9050 });
  return { player, nativePlayer: jest.requireMock("expo-audio").audioPlayers.at(-1) };
}

test("a video seeks when it is first ready", () => {
  const { nativePlayer } = loadVideo();
  expect(nativePlayer.currentTime).toBe(0);
  nativePlayer.setStatus("readyToPlay");
  expect(nativePlayer.currentTime).toBe(9.05);
});

test("a slowed video keeps its pitch", () => {
  const { player, nativePlayer } = loadVideo();
  nativePlayer.setStatus("readyToPlay");
  player.setRate(0.5);
  player.play();
  expect(nativePlayer).toMatchObject({ playbackRate: 0.5, preservesPitch: true, playing: true });
});

test("a video error is published", () => {
  const { player, nativePlayer } = loadVideo();
  nativePlayer.setStatus("error");
  expect(player.state.status).toBe("error");
});

test("audio seeks with zero tolerance", () => {
  const { nativePlayer } = loadAudio();
  const seekTo = jest.spyOn(nativePlayer, "seekTo");
  nativePlayer.updateStatus({ isLoaded: true });
  expect(seekTo).toHaveBeenCalledWith(9.05, 0, 0);
});

test("the end of the audio is published", () => {
  const { player, nativePlayer } = loadAudio();
  nativePlayer.updateStatus({ isLoaded: true });
  player.play();
  nativePlayer.updateStatus({ didJustFinish: true });
  expect(player.state).toMatchObject({ hasEnded: true, isPlaying: false });
});
