"worklet";

import { interpolateNumber, interpolatePoint, interpolatePoints } from "./geometry";
import type { MouthPose } from "./types";

export type Keyframe = { timeMs: number; pose: MouthPose };

/** Keyframes in time order. */
export type Track = readonly [Keyframe, ...Keyframe[]];

function interpolatePose(from: MouthPose, to: MouthPose, fraction: number): MouthPose {
  return {
    jawOpening: interpolateNumber(from.jawOpening, to.jawOpening, fraction),
    lipOpening: interpolateNumber(from.lipOpening, to.lipOpening, fraction),
    lipRounding: interpolateNumber(from.lipRounding, to.lipRounding, fraction),
    lipSpreading: interpolateNumber(from.lipSpreading, to.lipSpreading, fraction),
    lipRetraction: interpolateNumber(from.lipRetraction, to.lipRetraction, fraction),
    mouthShadow: interpolateNumber(from.mouthShadow, to.mouthShadow, fraction),
    velumOpening: interpolateNumber(from.velumOpening, to.velumOpening, fraction),
    voicing: interpolateNumber(from.voicing, to.voicing, fraction),
    glottisOpening: interpolateNumber(from.glottisOpening, to.glottisOpening, fraction),
    oralAirflow: interpolateNumber(from.oralAirflow, to.oralAirflow, fraction),
    tongue: interpolatePoints(from.tongue, to.tongue, fraction),
    airway: interpolatePoints(from.airway, to.airway, fraction),
    constriction: interpolatePoint(from.constriction, to.constriction, fraction),
  };
}

/** Returns the pose at `timeMs`, eased between keyframes and held outside the track. */
export function getPoseAt(track: Track, timeMs: number): MouthPose {
  let previous = track[0];
  if (timeMs <= previous.timeMs) return previous.pose;
  for (const next of track) {
    if (timeMs < next.timeMs) {
      const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
      const smoothStep = fraction * fraction * (3 - 2 * fraction);
      return interpolatePose(previous.pose, next.pose, smoothStep);
    }
    previous = next;
  }
  return previous.pose;
}
