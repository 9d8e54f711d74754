"worklet";

import {
  getLowerLipEdge,
  getUpperLipEdge,
  getVelum,
  HARD_PALATE,
  PHARYNX_WALL,
  PLACE_POINTS,
  rotateWithJaw,
} from "./anatomy";
import { buildCurve, buildEllipse, formatPoints, translatePoints, type Point } from "./geometry";
import type { MouthPose } from "./types";

export const VIEW_BOX = "0 4 232 232";

// Lip outlines, relative to the lip's edge, from the skin to the inside of the mouth.
// prettier-ignore
const UPPER_LIP: readonly Point[] = [[-8, -15], [-10, -8], [-6, -1.5], [1, 0], [8, -2]];
// prettier-ignore
const LOWER_LIP: readonly Point[] = [[-5, 17], [-9, 10], [-7, 2.5], [1, 0], [8, 3]];

// These move with the jaw.
// prettier-ignore
const CHIN: readonly Point[] = [[43, 137], [39, 152], [42, 167], [58, 176], [92, 180]];
// prettier-ignore
const LOWER_GUM: readonly Point[] = [[54, 126], [57, 120], [68, 120], [75, 131], [100, 142]];
// prettier-ignore
const LOWER_INCISOR: readonly Point[] = [[62, 131], [57, 119], [56, 108], [58, 104], [62, 110], [68, 120], [67, 131]];
// prettier-ignore
const JAW_BONE: readonly Point[] = [[58, 134], [53, 152], [58, 165], [71, 163], [76, 149], [70, 134], [58, 134]];
// prettier-ignore
const TONGUE_FLOOR: readonly Point[] = [[120, 173], [97, 156]];

// prettier-ignore
const NECK_FRONT: readonly Point[] = [[128, 200], [143, 218], [146, 242]];
// prettier-ignore
const LARYNX_FRONT: readonly Point[] = [[170, 242], [169, 214], [174, 196], [182, 180], [180, 175], [170, 184], [150, 170]];
// prettier-ignore
const TONGUE_BASE: readonly Point[] = [[166, 183], [146, 183]];

function getUpperLip(pose: MouthPose): Point[] {
  return translatePoints(UPPER_LIP, ...getUpperLipEdge(pose));
}

function getLowerLip(pose: MouthPose): Point[] {
  return translatePoints(LOWER_LIP, ...getLowerLipEdge(pose));
}

/** The top of the head, the nose and the back wall of the throat. */
export const HEAD_PATH =
  "M50 -2C44 14 26 30 15 45C9 54 14 63 24 64C36 48 60 27 108 25C158 23 198 32 200 72" +
  `${buildCurve(PHARYNX_WALL, "L")}V242H242V-2Z`;
export const NASAL_CAVITY_PATH = "M24 64L22 48L100 14L206 24V78H192L150 62L42 68Q32 67 24 64Z";
export const PALATE_BONE_PATH =
  "M56 82C54 72 56 65 66 63C90 58 120 57 144 60C146 61 146 63 144 63C116 59 96 61 85 70C78 79 70 84 56 82Z";
export const UPPER_INCISOR_PATH =
  "M56 78C52 88 50 98 52 107Q53 109 55 107C58 101 63 97 64 90L62 78Z";
export const NASAL_AIRFLOW_PATH =
  "M196 130C197 120 197 110 196 96C196 54 170 41 116 40C70 39 46 52 25 75";
export const NASAL_ARROW_PATH = "M24 68L23 77L32 76";

export function buildUpperJaw(pose: MouthPose): string {
  return (
    buildCurve([[37, 67], [37, 76], ...getUpperLip(pose), [52, 90]]) +
    buildCurve(
      [...HARD_PALATE, ...getVelum(pose.velumOpening), [140, 55], [90, 54], [56, 58], [37, 67]],
      "L",
    ) +
    "Z"
  );
}

export function buildVelum(pose: MouthPose): string {
  return `${buildCurve([[144, 68], ...getVelum(pose.velumOpening), [146, 55.5]])}Q150 62 144 68Z`;
}

export function buildLowerJaw(pose: MouthPose): string {
  const outline = [
    ...rotateWithJaw(LOWER_GUM, pose.jawOpening).reverse(),
    ...getLowerLip(pose).reverse(),
    ...rotateWithJaw(CHIN, pose.jawOpening),
    ...NECK_FRONT,
  ];
  return `${buildCurve(outline)}${buildCurve(LARYNX_FRONT, "L")}Z`;
}

export function buildProfileLips(pose: MouthPose): string {
  const upperControl = formatPoints(...translatePoints([[3, -11]], ...getUpperLipEdge(pose)));
  const lowerControl = formatPoints(...translatePoints([[5, 13]], ...getLowerLipEdge(pose)));
  const upperLip = getUpperLip(pose);
  const lowerLip = getLowerLip(pose);
  return (
    `${buildCurve(upperLip)}Q${upperControl} ${formatPoints(...upperLip.slice(0, 1))}Z` +
    `${buildCurve(lowerLip)}Q${lowerControl} ${formatPoints(...lowerLip.slice(0, 1))}Z`
  );
}

export function buildLowerIncisor(pose: MouthPose): string {
  return `${buildCurve(rotateWithJaw(LOWER_INCISOR, pose.jawOpening))}Z`;
}

export function buildJawBone(pose: MouthPose): string {
  return `${buildCurve(rotateWithJaw(JAW_BONE, pose.jawOpening))}Z`;
}

export function buildProfileTongue(pose: MouthPose): string {
  const floor = rotateWithJaw(TONGUE_FLOOR, pose.jawOpening * 0.7);
  const outline = [...floor, ...pose.tongue, ...TONGUE_BASE, ...floor.slice(0, 1)];
  return `${buildCurve(outline)}Z`;
}

export function buildAirway(pose: MouthPose): string {
  return buildCurve(pose.airway);
}

export function buildAirwayArrow(pose: MouthPose): string {
  const [x, y] = pose.airway[pose.airway.length - 1] ?? pose.constriction;
  return `M${formatPoints([x + 5, y - 6], [x - 2, y], [x + 5, y + 6])}`;
}

export function buildVocalFolds(pose: MouthPose): string {
  const [x, y] = PLACE_POINTS.glottal;
  const halfGap = 7 * pose.glottisOpening;
  return (
    `${buildCurve([
      [169, y - 8],
      [x - halfGap, y],
      [169, y + 10],
    ])}Z` +
    `${buildCurve([
      [201, y - 8],
      [x + halfGap, y],
      [201, y + 10],
    ])}Z`
  );
}

export const VOICING_PATH =
  "M162 212q-5 8 0 16M155 208q-7 12 0 24M208 212q5 8 0 16M215 208q7 12 0 24";

export const RADAR_PATH =
  `${buildEllipse([134, 124], 24, 24)}${buildEllipse([134, 124], 48, 48)}` +
  "M134 72V176M82 124H186";

export function buildConstrictionHalo(pose: MouthPose): string {
  return buildEllipse(pose.constriction, 11, 11);
}

export function buildConstrictionDot(pose: MouthPose): string {
  return buildEllipse(pose.constriction, 3.5, 3.5);
}
