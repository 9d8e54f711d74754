import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { type ComparisonTarget, findSpeechRange, getRecordingLimitMs } from "@/domain/comparison";
import { type PlaybackSpeed, usePlaybackSpeed } from "@/hooks/playback/usePlaybackSpeed";
import { usePlayer } from "@/hooks/playback/usePlayer";
import { useShowToast } from "@/hooks/useToast";
import { useWordAudio } from "@/hooks/useWordAudio";
import { WHOLE_SOURCE } from "@/services/playback/playerState";
import { RecordingSession, type RecordingState } from "@/services/recordingSession";
import { useServices } from "@/services/ServicesContext";

export type Voice = "speaker" | "user";

export type Comparison = PlaybackSpeed & {
  session: RecordingSession;
  status: RecordingState["status"];
  limitMs: number;
  isMicrophoneActive: boolean;
  isSpeakerSynthetic: boolean;
  playingVoice: Voice | null;
  /** Plays `voices` one after the other. */
  playVoices: (voices: Voice[]) => void;
  stopPlayback: () => void;
  startRecording: () => void;
};

export const BOTH_VOICES: Voice[] = ["speaker", "user"];

/** Records the user, plays both voices when the recording ends, and deletes it on unmount. */
export function useComparison(target: ComparisonTarget): Comparison {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { recorder, playback } = useServices();
  const limitMs = getRecordingLimitMs(target);
  const [session] = useState(() => new RecordingSession(recorder, playback, limitMs));
  const status = useStore(session.store, (state) => state.status);
  const speakerAudio = useWordAudio(target);
  const userPlayer = usePlayer(null);
  const { speed, cycleSpeed } = usePlaybackSpeed(userPlayer, "story");
  usePlaybackSpeed(speakerAudio.player, "story");
  const [playingVoice, setPlayingVoice] = useState<Voice | null>(null);
  // Identifies the latest sequence, so that a superseded one does not start its next voice.
  const sequenceIdRef = useRef(0);

  function stopPlayback() {
    sequenceIdRef.current += 1;
    speakerAudio.stopWord();
    userPlayer.unload();
    setPlayingVoice(null);
  }

  async function playRecording() {
    const { url, samples } = session.store.getState();
    if (!url) return;
    const range = findSpeechRange(samples) ?? WHOLE_SOURCE;
    userPlayer.load({ kind: "audio", url, startMs: range.startMs });
    const result = await userPlayer.playRange(range);
    if (result === "failed") showToast({ message: t("practice.compare.failed") });
  }

  async function playVoices(voices: Voice[]) {
    stopPlayback();
    const sequenceId = sequenceIdRef.current;
    for (const voice of voices) {
      setPlayingVoice(voice);
      await (voice === "speaker" ? speakerAudio.playWord({ rate: speed }) : playRecording());
      if (sequenceId !== sequenceIdRef.current) return;
    }
    setPlayingVoice(null);
  }

  function startRecording() {
    stopPlayback();
    void session.start();
  }

  const playBothVoices = useEffectEvent(() => void playVoices(BOTH_VOICES));
  const interruptComparison = useEffectEvent(() => {
    stopPlayback();
    // Android also reports its permission prompt as `background`, while the status is `starting`.
    if (status === "recording") void session.discard();
  });

  useEffect(() => {
    const unsubscribe = session.store.subscribe((state, previousState) => {
      if (state.url && !previousState.url) playBothVoices();
    });
    return () => {
      unsubscribe();
      sequenceIdRef.current += 1;
      void session.discard();
    };
  }, [session]);

  useEffect(() => {
    const removeBlurListener = navigation.addListener("blur", () => interruptComparison());
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") interruptComparison();
    });
    return () => {
      removeBlurListener();
      appStateSubscription.remove();
    };
  }, [navigation]);

  return {
    session,
    status,
    limitMs,
    speed,
    cycleSpeed,
    isMicrophoneActive: status === "starting" || status === "recording" || status === "stopping",
    isSpeakerSynthetic: speakerAudio.isSynthetic,
    playingVoice,
    playVoices: (voices) => void playVoices(voices),
    stopPlayback,
    startRecording,
  };
}
