import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { listAudioSources, type SpokenTerm, type WordAudioSource } from "@/domain/wordAudio";
import type { Player } from "@/services/playback/player";
import { WHOLE_SOURCE } from "@/services/playback/playerState";
import { useServices } from "@/services/ServicesContext";

import { usePlayer, usePlayerState } from "./playback/usePlayer";
import { useShowToast } from "./useToast";

type PlayOptions = {
  rate?: number;
  /** Called when a source starts, and again for each fallback. */
  onStart?: (source: WordAudioSource) => void;
};

export type WordAudio = {
  /** Resolves when the word has ended, was stopped, or has failed from every source. */
  playWord: (options?: PlayOptions) => Promise<void>;
  stopWord: () => void;
  isPlaying: boolean;
  /** Whether the voice that is heard is synthetic, which the screen must then say. */
  isSynthetic: boolean;
  player: Player;
};

/** Plays a term: cut from its best clip, else from a guide's audio, else in the phone's voice. */
export function useWordAudio(term: SpokenTerm): WordAudio {
  const { t } = useTranslation();
  const { playback, speech } = useServices();
  const showToast = useShowToast();
  const player = usePlayer(null);
  const isPlayerPlaying = usePlayerState(player, (state) => state.isPlaying);
  const [isSpeaking, setIsSpeaking] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  // Identifies the latest request, so that a superseded one starts no fallback.
  const requestIdRef = useRef(0);

  function stopWord() {
    requestIdRef.current += 1;
    player.pause();
    if (isSpeaking) speech.stop();
    setIsSpeaking(false);
  }

  const stopOnUnmount = useEffectEvent(stopWord);
  useEffect(() => () => stopOnUnmount(), []);

  /** Resolves to false if `source` failed. */
  async function playSource(source: WordAudioSource, rate: number): Promise<boolean> {
    if (source.kind === "speech") {
      playback.suspend();
      speech.stop();
      return speech.speak(source.text, { locale: source.locale, rate }).then(
        () => true,
        () => false,
      );
    }
    const range = source.kind === "clip" ? source.range : WHOLE_SOURCE;
    if (!player.hasSource(source.url)) {
      player.load({ kind: "audio", url: source.url, startMs: range.startMs });
    }
    player.setRate(rate);
    const hasFailed = (await player.playRange(range)) === "failed";
    if (source.kind === "clip") setFailedUrl(hasFailed ? source.url : null);
    return !hasFailed;
  }

  async function playWord({ rate = 1, onStart }: PlayOptions = {}) {
    stopWord();
    const requestId = requestIdRef.current;
    for (const source of listAudioSources(term)) {
      setIsSpeaking(source.kind === "speech");
      onStart?.(source);
      const hasSucceeded = await playSource(source, rate);
      if (requestId !== requestIdRef.current) return;
      setIsSpeaking(false);
      if (hasSucceeded) return;
    }
    showToast({ message: t("wordSheet.playFailed") });
  }

  const clip = term.bestHit?.clip;
  return {
    playWord,
    stopWord,
    isPlaying: isPlayerPlaying || isSpeaking,
    isSynthetic: !clip || clip.isSynthetic || clip.videoUrl === failedUrl,
    player,
  };
}
