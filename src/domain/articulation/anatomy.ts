"worklet";
// Landmarks of the side view: a midsagittal section of a head that faces left.

import { interpolatePoints, translatePoints, type Point } from "./geometry";
import type { ConsonantPlace, MouthPose } from "./types";

type LipPose = Pick<MouthPose, "lipOpening" | "lipRounding" | "lipSpreading" | "lipRetraction">;

const JAW_HINGE: Point = [226, 62];
const MAX_JAW_ANGLE_RADIANS = 0.15;
const LIP_CLOSURE_Y = 106;

/** Where each consonant narrows the vocal tract. */
export const PLACE_POINTS: Record<ConsonantPlace, Point> = {
  bilabial: [38, LIP_CLOSURE_Y],
  labiodental: [52, 108],
  dental: [53, 108],
  alveolar: [72, 89],
  postalveolar: [87, 78],
  palatal: [114, 67],
  velar: [161, 75],
  uvular: [185, 101],
  glottal: [184, 220],
};

// prettier-ignore
export const HARD_PALATE: readonly Point[] = [
  [63, 94], [71, 88], [80, 84], [89, 74], [104, 67], [124, 65], [144, 68],
];

// Both outlines run along the underside to the uvula and return along the upper side.
// prettier-ignore
const RAISED_VELUM: readonly Point[] = [
  [161, 73], [176, 80], [185, 92], [189, 103], [195, 97], [201, 78], [194, 63], [170, 57],
];
// prettier-ignore
const LOWERED_VELUM: readonly Point[] = [
  [159, 75], [170, 86], [177, 100], [180, 112], [186, 107], [186, 90], [179, 73], [164, 61],
];
const VELUM_UNDERSIDE_POINT_COUNT = 4;

// prettier-ignore
export const PHARYNX_WALL: readonly Point[] = [
  [200, 72], [203, 100], [204, 130], [204, 165], [202, 200], [200, 240],
];

export function rotateWithJaw(points: readonly Point[], jawOpening: number): Point[] {
  const cosine = Math.cos(jawOpening * MAX_JAW_ANGLE_RADIANS);
  const sine = Math.sin(jawOpening * MAX_JAW_ANGLE_RADIANS);
  return translatePoints(points, -JAW_HINGE[0], -JAW_HINGE[1]).map(([x, y]) => [
    JAW_HINGE[0] + x * cosine + y * sine,
    JAW_HINGE[1] - x * sine + y * cosine,
  ]);
}

export function getVelum(velumOpening: number): Point[] {
  return interpolatePoints(RAISED_VELUM, LOWERED_VELUM, velumOpening);
}

/** Returns the roof of the mouth, from the upper incisors to the uvula. */
export function getRoof(velumOpening: number): Point[] {
  const velumUnderside = getVelum(velumOpening).slice(0, VELUM_UNDERSIDE_POINT_COUNT);
  return [PLACE_POINTS.dental, ...HARD_PALATE, ...velumUnderside];
}

function getLipX({ lipRounding, lipSpreading }: LipPose): number {
  return PLACE_POINTS.bilabial[0] - 12 * lipRounding + 3 * lipSpreading;
}

/** Returns the lowest point of the upper lip. */
export function getUpperLipEdge(pose: LipPose): Point {
  return [getLipX(pose), LIP_CLOSURE_Y - 9 * pose.lipOpening - 5 * pose.lipRetraction];
}

/** Returns the highest point of the lower lip. */
export function getLowerLipEdge(pose: LipPose): Point {
  return [
    getLipX(pose) + 8 * pose.lipOpening + 10 * pose.lipRetraction,
    LIP_CLOSURE_Y + 26 * pose.lipOpening - 2 * pose.lipRetraction,
  ];
}
