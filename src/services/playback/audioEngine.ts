import { createAudioPlayer, type AudioStatus } from "expo-audio";

import {
  MS_PER_SECOND,
  POLL_INTERVAL_MS,
  type MediaEngine,
  type MediaEvents,
  type MediaSource,
} from "./mediaBackend";

export function createAudioEngine(source: MediaSource, events: MediaEvents): MediaEngine {
  const player = createAudioPlayer(source.url, {
    updateInterval: POLL_INTERVAL_MS,
    // Otherwise iOS deactivates the session on pause, which silences the source that plays next.
    keepAudioSessionActive: true,
  });

  let pendingSeek: Promise<void> | null = null;
  /** `null` while paused. */
  let requestedRate: number | null = null;

  function handleStatus(status: AudioStatus): void {
    if (status.error) return events.onError();
    if (status.didJustFinish) return events.onEnd();
    // Read before `onReady`, whose listeners may release the player.
    const isPlaying = !player.paused;
    // iOS reports a loaded, paused player as buffering, and sends no status when its buffer fills.
    if (status.isBuffering && (isPlaying || !status.isLoaded)) return events.onBuffering();
    if (!status.isLoaded) return;
    // Android reports a player as paused while it buffers.
    const isSettled = !pendingSeek && (isPlaying || !player.isBuffering);
    events.onReady();
    if (isSettled) events.onPlayingChange(isPlaying);
    events.onProgress();
  }

  /** On iOS a seek is asynchronous, so an earlier start would play from the old position. */
  async function startAfterSeek(): Promise<void> {
    while (pendingSeek) await pendingSeek;
    if (requestedRate === null) return;
    player.setPlaybackRate(requestedRate, "high");
    player.play();
  }

  function pausePlayer(): void {
    requestedRate = null;
    player.pause();
  }

  const subscription = player.addListener("playbackStatusUpdate", handleStatus);
  // Android stops background audio after about three minutes unless it owns the lock screen.
  if (source.lockScreen) {
    player.setActiveForLockScreen(true, source.lockScreen, {
      showSeekBackward: true,
      showSeekForward: true,
    });
  }

  return {
    videoPlayer: null,
    getPositionMs: () => player.currentTime * MS_PER_SECOND,
    play(rate) {
      requestedRate = rate;
      // iOS throws if the audio session cannot be activated, as during a phone call.
      startAfterSeek().catch(events.onError);
    },
    pause: pausePlayer,
    seekTo(positionMs) {
      // The default tolerance on iOS is infinite.
      const seek = player
        .seekTo(positionMs / MS_PER_SECOND, 0, 0)
        .catch(events.onError)
        .then(() => {
          if (pendingSeek === seek) pendingSeek = null;
        });
      pendingSeek = seek;
    },
    release() {
      subscription.remove();
      if (source.lockScreen) player.clearLockScreenControls();
      pausePlayer();
      player.remove();
      player.release();
    },
  };
}
