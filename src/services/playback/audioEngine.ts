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

  function handleStatus(status: AudioStatus): void {
    if (status.error) return events.onError();
    if (status.didJustFinish) return events.onEnd();
    if (status.isBuffering) return events.onBuffering();
    if (!status.isLoaded) return;
    // Read before `onReady`, whose listeners may release the player.
    const isPlaying = !player.paused;
    events.onReady();
    events.onPlayingChange(isPlaying);
    events.onProgress();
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
      player.setPlaybackRate(rate, "high");
      player.play();
    },
    pause: () => player.pause(),
    seekTo(positionMs) {
      // The default tolerance on iOS is infinite.
      player.seekTo(positionMs / MS_PER_SECOND, 0, 0).catch(events.onError);
    },
    release() {
      subscription.remove();
      if (source.lockScreen) player.clearLockScreenControls();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
