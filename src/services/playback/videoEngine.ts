import { createVideoPlayer, setVideoCacheSizeAsync } from "expo-video";
import { Platform } from "react-native";

import {
  POLL_INTERVAL_MS,
  type MediaEngine,
  type MediaEvents,
  type MediaSource,
} from "./mediaBackend";

import { MS_PER_SECOND } from "@/domain/timeUnits";

/** expo-video's default is 1 GB. */
const VIDEO_CACHE_LIMIT_BYTES = 50_000_000;

/** Android discards what it has played, so without a cache each loop would download again. */
function needsVideoCache(): boolean {
  return Platform.OS === "android";
}

/** Call it before the first `createVideoEngine`: the limit cannot change while a player exists. */
export function configureVideoCache(): void {
  if (needsVideoCache()) setVideoCacheSizeAsync(VIDEO_CACHE_LIMIT_BYTES).catch(console.warn);
}

export function createVideoEngine(source: MediaSource, events: MediaEvents): MediaEngine {
  const player = createVideoPlayer({ uri: source.url, useCaching: needsVideoCache() });
  // A seek before the source has loaded keeps the player from buffering the start of the file.
  if (source.startMs) player.currentTime = source.startMs / MS_PER_SECOND;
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
