import { getLowerLipEdge, getRoof, getUpperLipEdge, PHARYNX_WALL, PLACE_POINTS } from "./anatomy";
import {
  findNearestPoint,
  getDistance,
  interpolateNumber,
  interpolatePoint,
  type Point,
} from "./geometry";
import { getTongueContour } from "./tongueContours";
import type { Articulation, MouthPose } from "./types";

/** Index of the first point of a tongue contour that faces the roof of the mouth. */
const UPPER_TIP_INDEX = 2;
const LARYNX_AIRWAY: readonly Point[] = [
  [184, 212],
  [191, 190],
];
const AIRWAY_END_X = 9;
/** The soft palate hangs midway in a nasal vowel, so that air passes on both sides of it. */
const NASAL_VOWEL_VELUM_OPENING = 0.75;

/** Returns the centre line between the tongue and the opposite wall, and on through the lips. */
function getOpenAirway(tongue: readonly Point[], velumOpening: number, lipGap: Point): Point[] {
  const wall = [...getRoof(velumOpening), ...PHARYNX_WALL.slice(2)];
  const centreLine = tongue
    .slice(UPPER_TIP_INDEX)
    .map((point) => interpolatePoint(point, findNearestPoint(wall, point), 0.5))
    .reverse();
  return [...LARYNX_AIRWAY, ...centreLine, lipGap, [AIRWAY_END_X, lipGap[1]]];
}

/** Ends `airway` at `closure`. The point count stays the same, so that the release can morph. */
function truncateAirway(airway: readonly Point[], closure: Point): Point[] {
  const distances = airway.map((point) => getDistance(point, closure));
  const closureIndex = distances.indexOf(Math.min(...distances));
  return airway.map((point, index) => (index < closureIndex ? point : closure));
}

function getConstriction({ place, tongueX, tongueY }: Articulation, tongue: readonly Point[]) {
  if (place !== "front" && place !== "central" && place !== "back") return PLACE_POINTS[place];
  // A vowel is marked on the tongue, at its position on the vowel chart.
  const chartPosition: Point = [
    interpolateNumber(106, 162, tongueX),
    interpolateNumber(112, 76, tongueY),
  ];
  return findNearestPoint(tongue, chartPosition);
}

function getVelumOpening({ isNasal, manner }: Articulation): number {
  if (!isNasal) return 0;
  return manner === "vowel" ? NASAL_VOWEL_VELUM_OPENING : 1;
}

/** Converts phonetic features to the numbers that the drawings take. */
export function createMouthPose(articulation: Articulation): MouthPose {
  const { place, manner, jawOpening, lipOpening, lipRounding, lipSpreading } = articulation;
  const lipRetraction = Number(place === "labiodental");
  const lips = { lipOpening, lipRounding, lipSpreading, lipRetraction };
  const velumOpening = getVelumOpening(articulation);
  const tongue = getTongueContour(articulation);
  const constriction = getConstriction(articulation, tongue);
  const lipGap = interpolatePoint(getUpperLipEdge(lips), getLowerLipEdge(lips), 0.5);
  const airway = getOpenAirway(tongue, velumOpening, lipGap);
  const isMouthBlocked = manner === "plosive" || manner === "nasal";
  const isGlottalStop = place === "glottal" && manner === "plosive";

  return {
    ...lips,
    jawOpening,
    mouthShadow: lipRounding ** 6,
    velumOpening,
    voicing: Number(articulation.isVoiced),
    glottisOpening: Number(!articulation.isVoiced && !isGlottalStop),
    oralAirflow: Number(!isMouthBlocked),
    tongue,
    airway: isMouthBlocked ? truncateAirway(airway, constriction) : airway,
    constriction,
  };
}

/** The vowel /ɛ/, which shows the lips, the teeth and the tongue at once. */
export const SAMPLE_POSE = createMouthPose({
  place: "front",
  manner: "vowel",
  isVoiced: true,
  isNasal: false,
  tongueX: 0.1,
  tongueY: 0.4,
  jawOpening: 0.5,
  lipOpening: 0.6,
  lipRounding: 0,
  lipSpreading: 0.5,
});
