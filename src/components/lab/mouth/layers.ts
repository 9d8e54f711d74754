import * as front from "@/domain/articulation/frontView";
import * as side from "@/domain/articulation/sideView";
import type { MouthPose } from "@/domain/articulation/types";

/** The illustration keeps its colours in every theme, as a photograph would. */
const COLORS = {
  air: "#FFFFFF",
  accent: "#3543B8",
  skin: "#F6D9C8",
  skinShadow: "#EFCBB7",
  skinLine: "#DDB09A",
  nasalCavity: "#FEF6F1",
  bone: "#FCF1E8",
  lip: "#D2686F",
  lipHighlight: "#E8989C",
  lipLine: "#9C3F4A",
  mouth: "#4A1822",
  tongue: "#E5848B",
  tongueShadow: "#BE5A66",
  tongueLine: "#C65C65",
  softTissue: "#EDA9A4",
  teeth: "#FFFFFF",
  lowerTeeth: "#F1ECE8",
  teethLine: "#BDB4AF",
};

type LayerColor = keyof typeof COLORS;

/** One shape of a drawing. Layers are painted in order, and their functions are worklets. */
export type Layer = {
  name: string;
  /** SVG path data, filled by the even-odd rule. */
  path: string | ((pose: MouthPose) => string);
  fill?: LayerColor;
  stroke?: LayerColor;
  strokeWidth?: number;
  opacity?: number;
  /** The field of the pose that scales the opacity. */
  opacityField?: "voicing" | "velumOpening" | "oralAirflow" | "mouthShadow";
  /** Draws the stroke as dots that move along the path during playback. */
  isAirflow?: boolean;
};

export type Drawing = { viewBox: string; layers: readonly Layer[] };

const AIRFLOW_DASH_ARRAY = [2, 6];

/** Returns the SVG attributes of `layer` that do not depend on the pose. */
export function getLayerAttributes(layer: Layer) {
  return {
    fill: layer.fill ? COLORS[layer.fill] : "none",
    fillRule: "evenodd",
    stroke: layer.stroke ? COLORS[layer.stroke] : "none",
    strokeWidth: layer.strokeWidth ?? 1.2,
    strokeLinecap: "round",
    strokeLinejoin: "round",
    strokeDasharray: layer.isAirflow ? AIRFLOW_DASH_ARRAY : undefined,
  } as const;
}

export function getLayerShape(layer: Layer, pose: MouthPose): { d: string; opacity: number } {
  "worklet";
  return {
    d: typeof layer.path === "string" ? layer.path : layer.path(pose),
    opacity: (layer.opacity ?? 1) * (layer.opacityField ? pose[layer.opacityField] : 1),
  };
}

// prettier-ignore
const FRONT_VIEW_LAYERS: readonly Layer[] = [
  { name: "mouth", path: "M20 60H220V220H20Z", fill: "mouth" },
  { name: "tongueBody", path: front.buildTongueBody, fill: "tongueShadow" },
  { name: "raisedTongueTip", path: front.buildRaisedTongueTip, fill: "tongue" },
  { name: "lowerTeeth", path: front.buildLowerTeeth, fill: "lowerTeeth", stroke: "teethLine", strokeWidth: 0.8 },
  { name: "protrudingTongueTip", path: front.buildProtrudingTongueTip, fill: "tongue", stroke: "tongueLine" },
  { name: "upperTeeth", path: front.UPPER_TEETH_PATH, fill: "teeth", stroke: "teethLine", strokeWidth: 0.8 },
  { name: "mouthShadow", path: front.buildOpening, fill: "mouth", opacity: 0.9, opacityField: "mouthShadow" },
  { name: "lipShadow", path: front.buildOpening, stroke: "mouth", strokeWidth: 7, opacity: 0.2 },
  { name: "face", path: front.buildFace, fill: "skin" },
  { name: "philtrum", path: front.buildPhiltrum, stroke: "skinShadow", fill: "skinShadow", strokeWidth: 3, opacity: 0.6 },
  { name: "nose", path: front.NOSE_PATH, stroke: "skinLine", strokeWidth: 3.5 },
  { name: "skinCreases", path: front.buildSkinCreases, stroke: "skinShadow", strokeWidth: 4 },
  { name: "lips", path: front.buildLips, fill: "lip", stroke: "tongueLine" },
  { name: "lipLine", path: front.buildOpening, stroke: "lipLine", strokeWidth: 2 },
  { name: "lipHighlight", path: front.buildLipHighlight, stroke: "lipHighlight", strokeWidth: 4.5 },
];

// prettier-ignore
const SIDE_VIEW_LAYERS: readonly Layer[] = [
  { name: "air", path: "M0 0H240V240H0Z", fill: "air" },
  { name: "nasalCavity", path: side.NASAL_CAVITY_PATH, fill: "nasalCavity", stroke: "skinLine" },
  { name: "head", path: side.HEAD_PATH, fill: "skin", stroke: "skinLine" },
  { name: "vocalFolds", path: side.buildVocalFolds, fill: "softTissue", stroke: "tongueLine" },
  { name: "lowerJaw", path: side.buildLowerJaw, fill: "skin", stroke: "skinLine" },
  { name: "jawBone", path: side.buildJawBone, fill: "bone" },
  { name: "tongue", path: side.buildProfileTongue, fill: "tongue", stroke: "tongueLine", strokeWidth: 1.6 },
  { name: "radar", path: side.RADAR_PATH, stroke: "accent", strokeWidth: 0.8, opacity: 0.22 },
  { name: "upperJaw", path: side.buildUpperJaw, fill: "skin", stroke: "skinLine" },
  { name: "palateBone", path: side.PALATE_BONE_PATH, fill: "bone" },
  { name: "velum", path: side.buildVelum, fill: "softTissue", stroke: "tongueLine" },
  { name: "lips", path: side.buildProfileLips, fill: "lip", stroke: "tongueLine" },
  { name: "lowerIncisor", path: side.buildLowerIncisor, fill: "teeth", stroke: "teethLine" },
  { name: "upperIncisor", path: side.UPPER_INCISOR_PATH, fill: "teeth", stroke: "teethLine" },
  { name: "oralAirflow", path: side.buildAirway, stroke: "accent", strokeWidth: 2.5, isAirflow: true },
  { name: "oralArrow", path: side.buildAirwayArrow, stroke: "accent", strokeWidth: 2.5, opacityField: "oralAirflow" },
  { name: "nasalAirflow", path: side.NASAL_AIRFLOW_PATH, stroke: "accent", strokeWidth: 2.5, opacityField: "velumOpening", isAirflow: true },
  { name: "nasalArrow", path: side.NASAL_ARROW_PATH, stroke: "accent", strokeWidth: 2.5, opacityField: "velumOpening" },
  { name: "voicing", path: side.VOICING_PATH, stroke: "accent", strokeWidth: 2.5, opacityField: "voicing" },
  { name: "constrictionHalo", path: side.buildConstrictionHalo, fill: "accent", opacity: 0.2 },
  { name: "constrictionDot", path: side.buildConstrictionDot, stroke: "accent", strokeWidth: 2 },
];

export const VIEW_NAMES = ["front", "side"] as const;
export type ViewName = (typeof VIEW_NAMES)[number];

export const DRAWINGS: Record<ViewName, Drawing> = {
  front: { viewBox: front.VIEW_BOX, layers: FRONT_VIEW_LAYERS },
  side: { viewBox: side.VIEW_BOX, layers: SIDE_VIEW_LAYERS },
};
