import type { VideoPlayer } from "expo-video";

export type LockScreenMetadata = { title: string; artist?: string; artworkUrl?: string };

export type MediaSource = {
  /** A `video` source loads only while a `PlayerView` shows it. `audio` also plays a video's sound. */
  kind: "video" | "audio";
  url: string;
  startMs?: number;
  /** Applies to a `video` source; an `audio` source always does. */
  playsInBackground?: boolean;
  /** Shows lock-screen controls for an `audio` source. */
  lockScreen?: LockScreenMetadata;
};

export type MediaEvents = {
  /** The source can play: first after loading, then after each `onBuffering`. */
  onReady(): void;
  onBuffering(): void;
  /** Not called for a stop that buffering causes. */
  onPlayingChange(isPlaying: boolean): void;
  /** Periodic while playing, also in the background, where Android stops JavaScript timers. */
  onProgress(): void;
  onEnd(): void;
  onError(): void;
};

/** A native player bound to one source. It accepts commands after the first `onReady`. */
export type MediaEngine = {
  readonly videoPlayer: VideoPlayer | null;
  getPositionMs(): number;
  play(rate: number): void;
  pause(): void;
  seekTo(positionMs: number): void;
  release(): void;
};

export type MediaBackend = {
  createEngine(source: MediaSource, events: MediaEvents): MediaEngine;
  configureSession(options: { allowsRecording: boolean }): Promise<void>;
  /** `listener` stays registered for the life of the app. */
  addHeadphonesDisconnectListener(listener: () => void): void;
};

export const POLL_INTERVAL_MS = 100;
