import type { AudioStatus } from "expo-audio";

import type { AudioPlayerPool } from "./audioPlayerPool";
import type { MediaEngine, MediaEvents, MediaSource } from "./mediaBackend";

import { MS_PER_SECOND } from "@/domain/timeUnits";

export function createAudioEngine(
  source: MediaSource,
  events: MediaEvents,
  pool: AudioPlayerPool,
): MediaEngine {
  const player = pool.acquirePlayer(source);
  let hasLoaded = false;
  let pendingSeek: Promise<void> | null = null;
  /** `null` while paused. */
  let requestedRate: number | null = null;

  function handleStatus(status: AudioStatus): void {
    if (status.error) return events.onError();
    // A reused player may still deliver a status of its previous source.
    hasLoaded ||= player.isLoaded;
    if (!hasLoaded) return;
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
      pausePlayer();
      pool.releasePlayer(player, source);
    },
  };
}
