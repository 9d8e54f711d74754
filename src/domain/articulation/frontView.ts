"worklet";

import { buildEllipse, formatPoints, interpolateNumber, type Point } from "./geometry";
import type { MouthPose } from "./types";

export const VIEW_BOX = "16 22 208 208";

const CENTER_X = 120;
/** The biting edge of the upper incisors, which never moves. */
const UPPER_TEETH_Y = 122;
const MAX_JAW_DROP = 40;

// Widths from the middle outwards. Teeth look narrower as the dental arch curves away.
const UPPER_TOOTH_WIDTHS = [20, 15, 13, 10, 8, 7];
const LOWER_TOOTH_WIDTHS = [13, 13, 13, 11, 10, 8];

export type LipMetrics = {
  outerHalfWidth: number;
  innerHalfWidth: number;
  cornerY: number;
  innerTopY: number;
  innerBottomY: number;
  outerTopY: number;
  outerBottomY: number;
};

export function getLipMetrics(pose: MouthPose): LipMetrics {
  const { jawOpening, lipOpening, lipRounding, lipSpreading, lipRetraction } = pose;
  const outerHalfWidth = 72 + 14 * lipSpreading - 25 * lipRounding - 7 * jawOpening;
  const upperLipRise =
    19 * Math.min(1, lipOpening / 0.36) * (1 - 0.3 * lipRounding) + 9 * lipRetraction;
  const innerTopY = UPPER_TEETH_Y + 2 - upperLipRise;
  const innerBottomY = UPPER_TEETH_Y + 2 + 44 * lipOpening - 8 * lipRetraction;
  return {
    outerHalfWidth,
    innerHalfWidth: outerHalfWidth - 5 - 25 * lipRounding * (1 - 0.55 * lipOpening),
    cornerY:
      interpolateNumber(innerTopY, innerBottomY, 0.48) - 6 * lipSpreading + 5 * lipRetraction,
    innerTopY,
    innerBottomY,
    outerTopY: innerTopY - (19 + 3 * lipRounding - 4 * lipSpreading - 4 * lipOpening),
    outerBottomY:
      innerBottomY + 26 + lipRounding - 4 * lipSpreading - 6 * lipOpening - 7 * lipRetraction,
  };
}

/** Formats points whose x is an offset from the centre line, on the left (-1) or right (1). */
function formatSide(side: -1 | 1, ...points: Point[]): string {
  return formatPoints(...points.map(([x, y]): Point => [CENTER_X + side * x, y]));
}

/** Returns a symmetric arc between two corners. `roundness` 0 is pointed and 1 is elliptical. */
function buildArc(side: -1 | 1, corner: Point, apexY: number, roundness: number): string {
  const [halfWidth, cornerY] = corner;
  const cornerHandle: Point = [
    halfWidth * interpolateNumber(0.7, 1, roundness),
    interpolateNumber(cornerY, apexY, 0.55),
  ];
  const apexHandle: Point = [halfWidth * 0.52, apexY];
  return (
    `C${formatSide(side, cornerHandle, apexHandle, [0, apexY])}` +
    `C${formatSide(side === 1 ? -1 : 1, apexHandle, cornerHandle, corner)}`
  );
}

function getRoundness(pose: MouthPose): number {
  return Math.min(1, pose.lipRounding + 0.65 * pose.jawOpening);
}

export function buildOpening(pose: MouthPose): string {
  const { innerHalfWidth, cornerY, innerTopY, innerBottomY } = getLipMetrics(pose);
  const corner: Point = [innerHalfWidth, cornerY];
  const upperArc = buildArc(-1, corner, innerTopY, getRoundness(pose));
  return `M${formatSide(-1, corner)}${upperArc}${buildArc(1, corner, innerBottomY, getRoundness(pose))}Z`;
}

/** The face has a hole for the mouth, which hides the rest of the teeth without a clip path. */
export function buildFace(pose: MouthPose): string {
  return `M-1 -1H241V241H-1Z${buildOpening(pose)}`;
}

/** Both lips form one ring, so that no seam shows at the corners. */
export function buildLips(pose: MouthPose): string {
  const { outerHalfWidth, cornerY, outerTopY, outerBottomY } = getLipMetrics(pose);
  const roundness = getRoundness(pose);
  const corner: Point = [outerHalfWidth, cornerY];
  const cornerHandle: Point = [
    outerHalfWidth * interpolateNumber(0.7, 0.9, roundness),
    interpolateNumber(cornerY, outerTopY, 0.42),
  ];
  // The two peaks and the dip between them form the cupid's bow.
  const peak: Point = [15 - 3 * pose.lipRounding, outerTopY];
  const peakHandle: Point = [outerHalfWidth * 0.5, outerTopY];
  const dipHandles: [Point, Point] = [
    [7, outerTopY],
    [5, outerTopY + 4],
  ];
  return (
    `M${formatSide(-1, corner)}C${formatSide(-1, cornerHandle, peakHandle, peak)}` +
    `C${formatSide(-1, ...dipHandles, [0, outerTopY + 4])}` +
    `C${formatSide(1, dipHandles[1], dipHandles[0], peak)}` +
    `C${formatSide(1, peakHandle, cornerHandle, corner)}` +
    `${buildArc(1, corner, outerBottomY, 0.75 * roundness)}Z${buildOpening(pose)}`
  );
}

/** Returns an arc that sags by `depth`, for highlights and skin folds. */
function buildCrease(halfWidth: number, y: number, depth: number): string {
  return `M${formatSide(-1, [halfWidth, y])}Q${formatSide(1, [0, y + 2 * depth], [halfWidth, y])}`;
}

export function buildLipHighlight(pose: MouthPose): string {
  const { outerHalfWidth, innerBottomY, outerBottomY } = getLipMetrics(pose);
  return buildCrease(
    outerHalfWidth * 0.26,
    interpolateNumber(innerBottomY, outerBottomY, 0.36),
    2.5,
  );
}

export function buildSkinCreases(pose: MouthPose): string {
  const { outerBottomY } = getLipMetrics(pose);
  return buildCrease(20, outerBottomY + 15, -3) + buildCrease(44, 196 + 22 * pose.jawOpening, 10);
}

export function buildPhiltrum(pose: MouthPose): string {
  const { outerTopY } = getLipMetrics(pose);
  return `M${formatSide(-1, [7, 56], [11, outerTopY + 2])} ${formatSide(1, [11, outerTopY + 2], [7, 56])}Z`;
}

export const NOSE_PATH =
  "M91 14C78 26 80 44 94 44M149 14C162 26 160 44 146 44M98 42C106 38 110 49 120 49S134 38 142 42";

/** Returns a row of teeth that grow upwards (-1) or downwards (1) from `edgeY`. */
function buildTeeth(widths: readonly number[], edgeY: number, direction: -1 | 1, archRise: number) {
  let path = "";
  let innerX = 0;
  for (const width of widths) {
    const outerX = innerX + width;
    const y = edgeY - archRise * (innerX / 60) ** 1.5;
    const rootY = y + direction * 30;
    const shoulderY = y + direction * 4;
    for (const side of [-1, 1] as const) {
      path +=
        `M${formatSide(side, [innerX, rootY], [innerX, shoulderY])}` +
        `Q${formatSide(side, [innerX, y], [innerX + 3, y])}L${formatSide(side, [outerX - 4, y])}` +
        `Q${formatSide(side, [outerX, y], [outerX, shoulderY])}L${formatSide(side, [outerX, rootY])}Z`;
    }
    innerX = outerX;
  }
  return path;
}

export const UPPER_TEETH_PATH = buildTeeth(UPPER_TOOTH_WIDTHS, UPPER_TEETH_Y, -1, 5);

function getLowerTeethY(pose: MouthPose): number {
  return UPPER_TEETH_Y + MAX_JAW_DROP * pose.jawOpening;
}

export function buildLowerTeeth(pose: MouthPose): string {
  return buildTeeth(LOWER_TOOTH_WIDTHS, getLowerTeethY(pose), 1, 5 + 8 * pose.jawOpening);
}

/** Returns the tongue tip of the side view, from which the front view derives its tongue. */
function getTongueTip(pose: MouthPose): Point {
  return pose.tongue[2] ?? pose.constriction;
}

function getFraction(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

export function buildTongueBody(pose: MouthPose): string {
  const visibleHeight = 5 + 17 * pose.jawOpening;
  return buildEllipse([CENTER_X, getLowerTeethY(pose) - visibleHeight + 30], 48, 30);
}

/** The underside of the tongue, seen when the tip rises behind the upper teeth. */
export function buildRaisedTongueTip(pose: MouthPose): string {
  const rise = getFraction(getTongueTip(pose)[1], 102, 90);
  const tipY = interpolateNumber(getLowerTeethY(pose) + 4, UPPER_TEETH_Y - 12, rise);
  return buildEllipse([CENTER_X, tipY + 34], 27, 34);
}

/** The tip of the tongue, seen when it passes between the teeth. */
export function buildProtrudingTongueTip(pose: MouthPose): string {
  const length = 28 * getFraction(getTongueTip(pose)[0], 62, 47);
  const corner: Point = [33, UPPER_TEETH_Y - 4];
  return `M${formatSide(-1, corner)}${buildArc(-1, corner, corner[1] + length, 0.9)}Z`;
}
