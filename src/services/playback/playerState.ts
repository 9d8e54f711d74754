import type { VideoPlayer } from "expo-video";

import type { TimeRange } from "@/domain/transcript";

export type PlayerState = {
  status: "idle" | "loading" | "ready" | "buffering" | "error";
  url: string | null;
  /** Whether playback is requested, so it is also true while loading or buffering. */
  isPlaying: boolean;
  hasEnded: boolean;
  positionMs: number;
  rate: number;
  loopRange: TimeRange | null;
  videoPlayer: VideoPlayer | null;
  /** Identifies the current `load`, which has its own native player and view. */
  loadCount: number;
};

export type RangeResult = "completed" | "cancelled" | "failed";

/** The state without a source. The omitted fields carry over between sources. */
export const UNLOADED_STATE: Omit<PlayerState, "rate" | "loadCount"> = {
  status: "idle",
  url: null,
  isPlaying: false,
  hasEnded: false,
  positionMs: 0,
  loopRange: null,
  videoPlayer: null,
};

/** For `playRange`: plays a source from its start to its end. */
export const WHOLE_SOURCE: TimeRange = { startMs: 0, endMs: Infinity };
