import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import type { Hit } from "@/data/generated";
import { getHitStartMs, getWordRange } from "@/domain/transcript";
import { usePlaybackSpeed, type PlaybackSpeed } from "@/hooks/playback/usePlaybackSpeed";
import { usePreloadingPlayer, type PreloadingPlayer } from "@/hooks/playback/usePreloadingPlayer";
import type { MediaSource } from "@/services/playback/mediaBackend";
import { Timer } from "@/utils/timer";

import type { HitSequence } from "./useHitSequence";

export type HitPlayback = PreloadingPlayer &
  PlaybackSpeed & {
    isEverySpeaker: boolean;
    setIsEverySpeaker: (isEnabled: boolean) => void;
  };

/** The silence between two speakers, which keeps their words distinct. */
const SPEAKER_GAP_MS = 350;

/** Plays the current hit from its term, or in "Every speaker" mode just the term of each hit. */
export function useHitPlayback(
  hit: Hit,
  nextHit: Hit | undefined,
  sequence: HitSequence,
): HitPlayback {
  const navigation = useNavigation();
  const [isEverySpeaker, setIsEverySpeaker] = useState(false);
  const { player, players } = usePreloadingPlayer(
    sequence.index,
    createSource(hit, isEverySpeaker),
    nextHit ? createSource(nextHit, isEverySpeaker) : null,
  );
  const speed = usePlaybackSpeed(player, "clip");

  const reportLoaded = useEffectEvent(sequence.reportLoaded);
  const reportFailure = useEffectEvent(sequence.reportFailure);
  const advanceSpeaker = useEffectEvent(async () => {
    if (!navigation.isFocused() || !(await sequence.move(1))) setIsEverySpeaker(false);
  });

  useEffect(() => {
    if (player.state.status === "error") player.reload();
    if (player.state.status === "ready") reportLoaded();
    return player.store.subscribe(({ status }, previous) => {
      if (status === previous.status) return;
      if (status === "ready") reportLoaded();
      if (status === "error") void reportFailure();
    });
  }, [player, hit, sequence.retryCount]);

  const startPlayback = useEffectEvent(() => {
    player.setLoop(null);
    // Results that arrive while another screen is on top must not start the sound.
    if (navigation.isFocused() && !isEverySpeaker) player.playFrom(getHitStartMs(hit));
  });

  useEffect(() => startPlayback(), [player, hit, sequence.retryCount]);

  useEffect(() => {
    if (!isEverySpeaker) return;
    const gapTimer = new Timer();
    let isCurrent = true;
    player.setLoop(null);
    void player.playRange(getWordRange(hit)).then((result) => {
      if (!isCurrent) return;
      if (result === "completed") gapTimer.start(SPEAKER_GAP_MS, advanceSpeaker);
      // Another control took over the player, such as Replay.
      if (result === "cancelled") setIsEverySpeaker(false);
    });
    return () => {
      isCurrent = false;
      gapTimer.cancel();
    };
  }, [player, hit, isEverySpeaker, sequence.retryCount]);

  return { player, players, ...speed, isEverySpeaker, setIsEverySpeaker };
}

function createSource(hit: Hit, isWordOnly: boolean): MediaSource {
  const startMs = isWordOnly ? getWordRange(hit).startMs : getHitStartMs(hit);
  return { kind: "video", url: hit.clip.videoUrl, startMs };
}
