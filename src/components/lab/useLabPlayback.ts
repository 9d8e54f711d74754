import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { Pronunciation } from "@/data/generated/types.gen";
import { findSpokenVariantIndex } from "@/domain/articulation/speakerTiming";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import { matchesTranscription, type SpokenTerm } from "@/domain/wordAudio";
import { useQuota } from "@/hooks/useQuota";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { useWordAudio } from "@/hooks/useWordAudio";
import { playSelectionHaptic } from "@/utils/haptics";

import { useWordAnimation } from "./useWordAnimation";

const SLOW_MOTION_RATE = 0.4;

/** Returns the best hit, unless its accent contradicts the transcription on screen. */
function getSpeakerHit({ bestHit, accent }: Pronunciation) {
  return bestHit && matchesTranscription(bestHit, accent) ? bestHit : null;
}

/** Plays a word's audio and its animation together, within the user's plan. */
export function useLabPlayback(pronunciation: Pronunciation) {
  const { word, lang, accent, variants } = pronunciation;
  const navigation = useNavigation();
  const isLocked = useQuota().isToolLocked("lab");
  const { requireProTool } = useQuotaGate();
  const [isSlow, setIsSlow] = useState(false);
  const speakerHit = getSpeakerHit(pronunciation);
  const audibleVariantIndex = findSpokenVariantIndex(variants, speakerHit?.phonemes ?? []);
  const [variantIndex, setVariantIndex] = useState(audibleVariantIndex);
  const variant = variants[variantIndex] ?? pronunciation;
  const animation = useWordAnimation(variant.phonemes);

  // Audio of one variant under the animation of another would teach the wrong sounds.
  const isAudibleVariant = variantIndex === audibleVariantIndex;
  const hasAudio = isAudibleVariant || variant.audioUrl !== null;
  const hit = isAudibleVariant ? speakerHit : null;
  const spokenTerm: SpokenTerm = {
    word,
    lang,
    accent: getSpeakerAccent(accent),
    bestHit: hit,
    audioUrl: variant.audioUrl,
  };
  const audio = useWordAudio(spokenTerm);
  const { stopWord } = audio;

  useEffect(() => navigation.addListener("blur", stopWord), [navigation, stopWord]);

  function playWord() {
    const rate = isSlow && !isLocked ? SLOW_MOTION_RATE : 1;
    if (!hasAudio) return requireProTool("lab", () => animation.playTypicalTiming(rate));
    void audio.playWord({
      rate,
      onStart: (source) => {
        if (isLocked) return;
        if (source.kind === "clip" && hit) animation.followSpeaker(hit, audio.player);
        else animation.playTypicalTiming(rate);
      },
    });
  }

  function showPhoneme(index: number) {
    stopWord();
    animation.showPhoneme(index, variant.phonemes[index]);
  }

  function selectVariant(index: number) {
    stopWord();
    setVariantIndex(index);
    animation.showPhoneme(0, variants[index]?.phonemes[0]);
  }

  return {
    variant,
    variantIndex,
    selectVariant,
    mouth: animation.mouth,
    selectedIndex: animation.selectedIndex,
    activeIndex: animation.activeIndex,
    spokenTerm,
    hit,
    hasAudio,
    isLocked,
    isSlow,
    isSynthetic: audio.isSynthetic,
    isPlaying: audio.isPlaying || animation.isAnimating,
    playWord,
    stopPlayback: () => showPhoneme(animation.selectedIndex),
    toggleSlowMotion: () => requireProTool("lab", () => setIsSlow(!isSlow)),
    selectPhoneme: (index: number) =>
      requireProTool("lab", () => {
        playSelectionHaptic();
        showPhoneme(index);
      }),
  };
}

export type LabPlayback = ReturnType<typeof useLabPlayback>;
