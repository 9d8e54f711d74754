import type { TimeRange } from "../transcript";
import { createMouthPose } from "./createMouthPose";
import type { Keyframe, Track } from "./keyframes";
import type { Articulation, MouthPose } from "./types";

export type Phoneme = { symbol: string; durMs: number; poses: readonly Articulation[] };

/** The part of a pose's time, at each end, that is spent moving to or from its neighbours. */
const TRANSITION_FRACTION = 0.35;
/** Time that the mouth takes to reach the first phoneme. */
export const LEAD_IN_MS = 100;

/** A trill alternates between contact and a narrow gap. */
function getPoseSequence({ poses }: Phoneme): Articulation[] {
  return poses.flatMap((pose) =>
    pose.manner === "trill" ? [pose, { ...pose, manner: "fricative" }, pose] : [pose],
  );
}

function buildKeyframes(phoneme: Phoneme, { startMs, endMs }: TimeRange): Keyframe[] {
  const articulations = getPoseSequence(phoneme);
  const poseDurationMs = (endMs - startMs) / articulations.length;
  return articulations.flatMap((articulation, index) => {
    const pose = createMouthPose(articulation);
    return [TRANSITION_FRACTION, 1 - TRANSITION_FRACTION].map((fraction) => ({
      timeMs: startMs + (index + fraction) * poseDurationMs,
      pose,
    }));
  });
}

/** Builds a track that leaves `initialPose` and forms each phoneme within its range. */
export function buildTrack(
  initialPose: MouthPose,
  phonemes: readonly Phoneme[],
  ranges: readonly TimeRange[],
): Track {
  const keyframes = phonemes.flatMap((phoneme, index) => {
    const range = ranges[index];
    return range ? buildKeyframes(phoneme, range) : [];
  });
  return [{ timeMs: (ranges[0]?.startMs ?? 0) - LEAD_IN_MS, pose: initialPose }, ...keyframes];
}

export function getTypicalDurationMs(phonemes: readonly Phoneme[]): number {
  return phonemes.reduce((totalMs, phoneme) => totalMs + phoneme.durMs, 0);
}

/** Divides `range` among `phonemes` in proportion to their typical durations. */
export function distributeRange(phonemes: readonly Phoneme[], range: TimeRange): TimeRange[] {
  const scale = (range.endMs - range.startMs) / getTypicalDurationMs(phonemes);
  let endMs = range.startMs;
  return phonemes.map((phoneme) => {
    const startMs = endMs;
    endMs += phoneme.durMs * scale;
    return { startMs, endMs };
  });
}

/** Returns the index of the last range that has started, or 0 before the first. */
export function findRangeIndex(ranges: readonly TimeRange[], timeMs: number): number {
  return Math.max(0, ranges.filter((range) => range.startMs <= timeMs).length - 1);
}
