import type { Articulation, ConsonantPlace, Manner } from "./types";

// Thresholds on the 0 to 1 features.
const HIGH_TONGUE_Y = 0.75;
const LOW_TONGUE_Y = 0.25;
const ROUNDED_LIPS = 0.5;
const SPREAD_LIPS = 0.5;
const WIDE_JAW = 0.8;
const HALF_OPEN_JAW = 0.45;

const LENGTH_MARK = "ː";
const CONTACT_MANNERS: readonly Manner[] = ["plosive", "nasal", "lateral", "tap", "trill"];

/** For each place, the instruction with contact and the one with a narrow gap. */
const PLACE_INSTRUCTIONS = {
  bilabial: ["place.bilabialContact", "place.bilabialGap"],
  labiodental: ["place.labiodental", "place.labiodental"],
  dental: ["place.dental", "place.dental"],
  alveolar: ["place.alveolarContact", "place.alveolarGap"],
  postalveolar: ["place.postalveolarContact", "place.postalveolarGap"],
  palatal: ["place.palatalContact", "place.palatalGap"],
  velar: ["place.velarContact", "place.velarGap"],
  uvular: ["place.uvular", "place.uvular"],
  glottal: ["place.glottalContact", "place.glottalGap"],
} as const satisfies Record<ConsonantPlace, unknown>;

function getTongueInstruction({ place, manner, tongueY }: Articulation) {
  if (place === "front" || place === "central" || place === "back") {
    if (tongueY >= HIGH_TONGUE_Y && place !== "central") return `tongue.high.${place}` as const;
    return `tongue.${tongueY <= LOW_TONGUE_Y ? "low" : "mid"}.${place}` as const;
  }
  if (place === "postalveolar" && (manner === "approximant" || manner === "vowel")) {
    return "place.rhotic";
  }
  const [contactInstruction, gapInstruction] = PLACE_INSTRUCTIONS[place];
  return CONTACT_MANNERS.includes(manner) ? contactInstruction : gapInstruction;
}

function getVowelLipInstruction({ lipRounding, lipSpreading }: Articulation) {
  if (lipRounding >= ROUNDED_LIPS) return "lips.rounded";
  return lipSpreading >= SPREAD_LIPS ? "lips.spread" : "lips.relaxed";
}

function getJawInstruction({ jawOpening }: Articulation) {
  if (jawOpening >= WIDE_JAW) return "jaw.wide";
  return jawOpening >= HALF_OPEN_JAW ? "jaw.halfOpen" : "jaw.narrow";
}

function getGlideInstruction({ place, lipRounding }: Articulation) {
  if (place === "central") return "glide.central";
  if (place === "back") return "glide.back";
  return lipRounding >= ROUNDED_LIPS ? "glide.frontRounded" : "glide.front";
}

function getVowelInstructions(symbol: string, first: Articulation, second?: Articulation) {
  return [
    getJawInstruction(first),
    getTongueInstruction(first),
    getVowelLipInstruction(first),
    second && getGlideInstruction(second),
    first.isNasal ? "manner.nasalVowel" : undefined,
    symbol.endsWith(LENGTH_MARK) ? "manner.longVowel" : undefined,
  ] as const;
}

/**
 * Returns the keys of the sentences that explain how to say a phoneme. Each key is a whole
 * sentence, so that no translation has to join fragments.
 */
export function getInstructionKeys(symbol: string, [first, second]: readonly Articulation[]) {
  if (!first) return [];
  const keys =
    first.manner === "vowel"
      ? getVowelInstructions(symbol, first, second)
      : ([
          getTongueInstruction(first),
          first.lipRounding >= ROUNDED_LIPS ? "lips.rounded" : undefined,
          second ? "manner.affricate" : (`manner.${first.manner}` as const),
          first.isVoiced ? "voicing.voiced" : "voicing.voiceless",
        ] as const);
  return keys.filter((key) => key !== undefined);
}
