import { useEffect, useEffectEvent, useState } from "react";

import type { Hit } from "@/data/generated/types.gen";
import { getSpeakerRanges } from "@/domain/articulation/speakerTiming";
import {
  distributeRange,
  findRangeIndex,
  getTypicalDurationMs,
  LEAD_IN_MS,
  type Phoneme,
} from "@/domain/articulation/timeline";
import type { TimeRange } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";

import { useMouthAnimation } from "./useMouthAnimation";

/** One pass through the word: the time of each phoneme, and the clock that they refer to. */
type Timeline = { ranges: TimeRange[]; getTimeMs: () => number };

/** The last sound stays this long before the mouth returns to the selected phoneme. */
const FINAL_HOLD_MS = 600;

/** Moves the mouth to a selected phoneme, or through all of `phonemes` in time with a clock. */
export function useWordAnimation(phonemes: readonly Phoneme[]) {
  const mouth = useMouthAnimation(phonemes[0]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [timeline, setTimeline] = useState<Timeline | null>(null);
  const [playingIndex, setPlayingIndex] = useState(0);

  function showPhoneme(index: number, phoneme: Phoneme | undefined, delayMs = 0) {
    setTimeline(null);
    setSelectedIndex(index);
    if (phoneme) mouth.morphToPhoneme(phoneme, delayMs);
  }

  function startTimeline(nextTimeline: Timeline) {
    mouth.loadTrack(phonemes, nextTimeline.ranges);
    setPlayingIndex(0);
    setTimeline(nextTimeline);
  }

  /** Follows the position of `player`, so that buffering and slow motion stay in sync. */
  function followSpeaker(hit: Hit, player: Player) {
    startTimeline({
      ranges: getSpeakerRanges(phonemes, hit.phonemes, hit),
      getTimeMs: () => (player.state.isPlaying ? player.getLivePositionMs() : Infinity),
    });
  }

  function playTypicalTiming(rate: number) {
    const startedAtMs = Date.now();
    startTimeline({
      ranges: distributeRange(phonemes, { startMs: 0, endMs: getTypicalDurationMs(phonemes) }),
      getTimeMs: () => (Date.now() - startedAtMs) * rate - LEAD_IN_MS,
    });
  }

  /** Returns false once the word has ended. */
  const renderFrame = useEffectEvent(({ ranges, getTimeMs }: Timeline): boolean => {
    const timeMs = getTimeMs();
    if (timeMs >= (ranges.at(-1)?.endMs ?? 0)) {
      showPhoneme(selectedIndex, phonemes[selectedIndex], FINAL_HOLD_MS);
      return false;
    }
    mouth.timeMs.set(timeMs);
    setPlayingIndex(findRangeIndex(ranges, timeMs));
    return true;
  });

  useEffect(() => {
    if (!timeline) return;
    let frameId = requestAnimationFrame(function handleFrame() {
      if (renderFrame(timeline)) frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [timeline]);

  return {
    mouth,
    selectedIndex,
    /** The phoneme that the mouth is forming. */
    activeIndex: timeline ? playingIndex : selectedIndex,
    isAnimating: timeline !== null,
    showPhoneme,
    followSpeaker,
    playTypicalTiming,
  };
}
