import { createExpoMediaBackend } from "../expoMediaBackend";
import { createPlaybackService } from "../playbackService";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function loadVideo() {
  const player = createPlaybackService(createExpoMediaBackend()).createPlayer();
  player.load({ kind: "video", url: "clip.mp4", startMs: 9050 });
  return { player, nativePlayer: jest.requireMock("expo-video").videoPlayers.at(-1) };
}

function loadAudio() {
  const player = createPlaybackService(createExpoMediaBackend()).createPlayer();
  player.load({ kind: "audio", url: "chapter.m4a", startMs: 9050 });
  return { player, nativePlayer: jest.requireMock("expo-audio").audioPlayers.at(-1) };
}

test("a video whose first seek was dropped seeks when it is ready", () => {
  const { nativePlayer } = loadVideo();
  nativePlayer.currentTime = 0;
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

test("paused audio that is loaded with an empty buffer is ready", () => {
  const { player, nativePlayer } = loadAudio();
  nativePlayer.updateStatus({ isLoaded: true, isBuffering: true });
  expect(player.state.status).toBe("ready");
});

test("audio starts only after its seek has completed", async () => {
  const { player, nativePlayer } = loadAudio();
  nativePlayer.seekTo = () => new Promise((resolve) => setTimeout(resolve, 500));
  player.play();
  nativePlayer.updateStatus({ isLoaded: true });
  await jest.advanceTimersByTimeAsync(499);
  expect(nativePlayer.playing).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(nativePlayer.playing).toBe(true);
});

test("audio that is paused during its seek does not start", async () => {
  const { player, nativePlayer } = loadAudio();
  player.play();
  nativePlayer.updateStatus({ isLoaded: true });
  player.pause();
  await jest.advanceTimersByTimeAsync(0);
  expect(nativePlayer.playing).toBe(false);
});

test("an audio session that cannot be activated is published as an error", async () => {
  const { player, nativePlayer } = loadAudio();
  nativePlayer.play = () => {
    throw new Error("Session activation failed");
  };
  nativePlayer.updateStatus({ isLoaded: true });
  player.play();
  await jest.advanceTimersByTimeAsync(0);
  expect(player.state).toMatchObject({ status: "error", isPlaying: false });
});

describe("a video's pause event", () => {
  async function playVideo() {
    const { player, nativePlayer } = loadVideo();
    nativePlayer.setStatus("readyToPlay");
    player.play();
    await jest.advanceTimersByTimeAsync(1000);
    return { player, nativePlayer };
  }

  test("pauses the player", async () => {
    const { player, nativePlayer } = await playVideo();
    nativePlayer.pause();
    await jest.advanceTimersByTimeAsync(0);
    expect(player.state.isPlaying).toBe(false);
  });

  test("is ignored if the video is playing again", async () => {
    const { player, nativePlayer } = await playVideo();
    nativePlayer.emit("playingChange", { isPlaying: false });
    await jest.advanceTimersByTimeAsync(0);
    expect(player.state.isPlaying).toBe(true);
  });
});

describe("the lock-screen player", () => {
  function loadTwoChapters() {
    const player = createPlaybackService(createExpoMediaBackend()).createPlayer();
    for (const title of ["One", "Two"]) {
      player.load({ kind: "audio", url: `${title}.m4a`, lockScreen: { title } });
    }
    return { player, nativePlayers: jest.requireMock("expo-audio").audioPlayers };
  }

  test("is reused for the next chapter", async () => {
    const { nativePlayers } = loadTwoChapters();
    await jest.advanceTimersByTimeAsync(0);
    expect(nativePlayers).toMatchObject([{ source: "Two.m4a", isReleased: false }]);
    expect(nativePlayers[0].updateLockScreenMetadata).toHaveBeenCalledWith({ title: "Two" });
  });

  test("ignores a late status of the previous chapter", () => {
    const { player, nativePlayers } = loadTwoChapters();
    nativePlayers[0].emit("playbackStatusUpdate", { isLoaded: true });
    expect(player.state.status).toBe("loading");
  });
});
