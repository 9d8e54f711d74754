import type { Point } from "./geometry";

export type ConsonantPlace =
  | "bilabial"
  | "labiodental"
  | "dental"
  | "alveolar"
  | "postalveolar"
  | "palatal"
  | "velar"
  | "uvular"
  | "glottal";

export type Place = ConsonantPlace | "front" | "central" | "back";

export type Manner =
  "plosive" | "nasal" | "fricative" | "approximant" | "lateral" | "tap" | "trill" | "vowel";

/** The phonetic features of one position of the mouth. Numbers are fractions from 0 to 1. */
export type Articulation = {
  place: Place;
  manner: Manner;
  isVoiced: boolean;
  isNasal: boolean;
  /** 0 is front and 1 is back. */
  tongueX: number;
  /** 0 is low and 1 is high. */
  tongueY: number;
  jawOpening: number;
  lipOpening: number;
  lipRounding: number;
  lipSpreading: number;
};

/** The input of both drawings. It holds only numbers, so any two poses can be interpolated. */
export type MouthPose = {
  jawOpening: number;
  lipOpening: number;
  lipRounding: number;
  lipSpreading: number;
  /** 1 puts the lower lip against the upper teeth. */
  lipRetraction: number;
  /** Darkness inside the mouth. Tightly rounded lips shade the teeth. */
  mouthShadow: number;
  /** 1 lowers the soft palate, which lets air into the nose. */
  velumOpening: number;
  voicing: number;
  /** 1 parts the vocal folds for breath. They meet for voicing and for a glottal stop. */
  glottisOpening: number;
  /** 1 when air leaves through the lips. */
  oralAirflow: number;
  /** Upper surface of the tongue in the side view, from under the tip to the root. */
  tongue: readonly Point[];
  /** Centre line of the air stream, from the larynx to the lips or to a closure. */
  airway: readonly Point[];
  /** The narrowest point of the vocal tract. */
  constriction: Point;
};
