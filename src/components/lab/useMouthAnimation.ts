import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { createMouthPose, SAMPLE_POSE } from "@/domain/articulation/createMouthPose";
import { getPoseAt, type Track } from "@/domain/articulation/keyframes";
import { buildTrack, type Phoneme } from "@/domain/articulation/timeline";
import type { TimeRange } from "@/domain/transcript";

/** Time for each pose of a tapped phoneme; slow enough to follow a diphthong. */
const POSE_DURATION_MS = 320;

function createStillTrack(phoneme: Phoneme | undefined): Track {
  const articulation = phoneme?.poses[0];
  return [{ timeMs: 0, pose: articulation ? createMouthPose(articulation) : SAMPLE_POSE }];
}

/** Holds the pose that both drawings follow. Every movement starts from the current pose. */
export function useMouthAnimation(initialPhoneme: Phoneme | undefined) {
  const track = useSharedValue(createStillTrack(initialPhoneme));
  const timeMs = useSharedValue(0);
  const pose = useDerivedValue(() => getPoseAt(track.get(), timeMs.get()));

  /** Replaces the track and rewinds it. The caller then advances `timeMs`. */
  function loadTrack(phonemes: readonly Phoneme[], ranges: readonly TimeRange[]) {
    const nextTrack = buildTrack(pose.get(), phonemes, ranges);
    track.set(nextTrack);
    timeMs.set(nextTrack[0].timeMs);
  }

  function morphToPhoneme(phoneme: Phoneme, delayMs = 0) {
    const endMs = POSE_DURATION_MS * phoneme.poses.length;
    loadTrack([phoneme], [{ startMs: 0, endMs }]);
    timeMs.set(withDelay(delayMs, withTiming(endMs, { duration: endMs, easing: Easing.linear })));
  }

  return { pose, timeMs, loadTrack, morphToPhoneme };
}

export type MouthAnimation = ReturnType<typeof useMouthAnimation>;
