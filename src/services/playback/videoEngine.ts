import { createVideoPlayer } from "expo-video";

import {
  POLL_INTERVAL_MS,
  type MediaEngine,
  type MediaEvents,
  type MediaSource,
} from "./mediaBackend";

import { MS_PER_SECOND } from "@/domain/timeUnits";

export function createVideoEngine(source: MediaSource, events: MediaEvents): MediaEngine {
  const player = createVideoPlayer(source.url);
  // Android's default is false, contrary to the documentation.
  player.preservesPitch = true;
  player.audioMixingMode = "doNotMix";
  player.staysActiveInBackground = source.playsInBackground ?? false;
  if (source.playsInBackground) player.timeUpdateEventInterval = POLL_INTERVAL_MS / MS_PER_SECOND;

  let isReleased = false;

  /** Reads the current state: an event that waited behind a long render may be out of date. */
  function reportPlayingState(): void {
    if (isReleased) return;
    if (player.playing || player.status !== "loading") events.onPlayingChange(player.playing);
  }

  const subscriptions = [
    player.addListener("statusChange", ({ status }) => {
      if (status === "readyToPlay") events.onReady();
      if (status === "loading") events.onBuffering();
      if (status === "error") events.onError();
    }),
    // `playing` is assigned after the event is emitted.
    player.addListener("playingChange", () => void Promise.resolve().then(reportPlayingState)),
    player.addListener("timeUpdate", events.onProgress),
    player.addListener("playToEnd", events.onEnd),
  ];

  return {
    videoPlayer: player,
    getPositionMs: () => player.currentTime * MS_PER_SECOND,
    play(rate) {
      // Assigning `playbackRate` starts playback on iOS, so it is assigned only here.
      player.playbackRate = rate;
      player.play();
    },
    pause: () => player.pause(),
    seekTo(positionMs) {
      player.currentTime = positionMs / MS_PER_SECOND;
    },
    release() {
      isReleased = true;
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
      player.pause();
      player.release();
    },
  };
}
