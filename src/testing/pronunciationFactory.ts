import type { Definition, Phoneme, Pronunciation, Variant } from "@/data/generated";
import { INVENTORY } from "@/domain/articulation/__tests__/inventory";

function createPhoneme(symbol: string): Phoneme {
  const poses = INVENTORY[symbol]!.map((pose) => ({ ...pose, visemeId: "uh" as const }));
  const { visemeId, tongueX, tongueY } = poses[0]!;
  const example = symbol === "ʃ" ? { word: "ship", start: 0, end: 2 } : null;
  return { symbol, visemeId, tongueX, tongueY, durMs: 100, syllableIndex: 0, example, poses };
}

/** `symbols` are separated by spaces. */
export function createVariant(symbols: string, overrides: Partial<Variant> = {}): Variant {
  return {
    ipa: symbols.replaceAll(" ", ""),
    phonemes: symbols.split(" ").map(createPhoneme),
    syllables: [
      { text: "sched", ipa: "ʃɛd", stress: "primary", wordIndex: 0 },
      { text: "ule", ipa: "juːl", stress: "none", wordIndex: 0 },
    ],
    isEstimated: false,
    audioUrl: null,
    partOfSpeech: null,
    usage: null,
    ...overrides,
  };
}

export function createDefinition(text: string): Definition {
  return { text, partOfSpeech: "noun", example: null, lemma: "schedule" };
}

export function createPronunciation(overrides: Partial<Pronunciation> = {}): Pronunciation {
  const variants = overrides.variants ?? [createVariant("ʃ ɛ d j uː l")];
  return {
    ...variants[0]!,
    word: "schedule",
    lang: "en",
    accent: "UK",
    variants,
    definitions: [createDefinition("A plan of events"), createDefinition("A list of times")],
    synonyms: ["agenda"],
    rhymes: [],
    soundAlikes: [],
    clipCount: 0,
    bestHit: null,
    ...overrides,
  };
}
