import type { Accent, TargetLanguage } from "./languages";
import { getWordRange, type TimeRange } from "./transcript";

type RecordedWord = TimeRange & {
  clip: { videoUrl: string; isSynthetic: boolean; accent: Accent | "none" };
};

export type SpokenTerm = {
  word: string;
  lang: TargetLanguage;
  accent?: Accent;
  bestHit?: RecordedWord | null;
  /** Audio synthesized from a guide's IPA, for a term whose spelling a voice would misread. */
  audioUrl?: string | null;
};

export type WordAudioSource =
  | { kind: "clip"; url: string; range: TimeRange }
  | { kind: "file"; url: string }
  | { kind: "speech"; text: string; locale: string };

const ACCENT_LOCALES: Record<Accent, string> = { US: "en-US", UK: "en-GB", AU: "en-AU" };
const LANGUAGE_LOCALES = { es: "es-ES", fr: "fr-FR", de: "de-DE" };

export function getSpeechLocale(lang: TargetLanguage, accent: Accent = "US"): string {
  return lang === "en" ? ACCENT_LOCALES[accent] : LANGUAGE_LOCALES[lang];
}

/** Returns the sources of a term's sound in order of preference; each is the next one's fallback. */
export function listAudioSources(term: SpokenTerm): WordAudioSource[] {
  const { word, lang, accent, bestHit, audioUrl } = term;
  const sources: WordAudioSource[] = [];
  if (bestHit) {
    sources.push({ kind: "clip", url: bestHit.clip.videoUrl, range: getWordRange(bestHit) });
  }
  if (audioUrl) sources.push({ kind: "file", url: audioUrl });
  return [...sources, { kind: "speech", text: word, locale: getSpeechLocale(lang, accent) }];
}

/** Returns the accent whose transcription describes `accent`. No Australian lexicon exists. */
export function getTranscriptionAccent(accent: Accent): "US" | "UK" {
  return accent === "US" ? "US" : "UK";
}

/** False if the speaker's accent has another transcription than `accent`. */
export function matchesTranscription({ clip }: RecordedWord, accent: Accent | "none"): boolean {
  if (clip.accent === "none" || accent === "none") return true;
  return getTranscriptionAccent(clip.accent) === getTranscriptionAccent(accent);
}
