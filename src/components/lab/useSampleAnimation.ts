import { useEffect, useEffectEvent } from "react";
import { Easing, withRepeat, withTiming } from "react-native-reanimated";

import { usePronunciation } from "@/data/pronunciationQueries";
import { distributeRange, type Phoneme } from "@/domain/articulation/timeline";

import { useMouthAnimation } from "./useMouthAnimation";

/** Its lips close, its jaw drops and its tongue shows, all in one syllable. */
export const SAMPLE_WORD = "mouth";

const SAMPLE_DURATION_MS = 1600;
/** WCAG requires a pause control for motion that lasts longer than five seconds. */
const REPETITION_COUNT = 3;

/** Animates `SAMPLE_WORD` in slow motion. The mouth holds a still pose until it has loaded. */
export function useSampleAnimation() {
  const mouth = useMouthAnimation(undefined);
  const phonemes = usePronunciation({ word: SAMPLE_WORD, lang: "en" }).data?.phonemes;

  const startAnimation = useEffectEvent((samplePhonemes: readonly Phoneme[]) => {
    const range = { startMs: 0, endMs: SAMPLE_DURATION_MS };
    mouth.loadTrack(samplePhonemes, distributeRange(samplePhonemes, range));
    const timing = withTiming(range.endMs, { duration: range.endMs, easing: Easing.linear });
    mouth.timeMs.set(withRepeat(timing, REPETITION_COUNT));
  });

  useEffect(() => {
    if (phonemes) startAnimation(phonemes);
  }, [phonemes]);

  return mouth;
}
