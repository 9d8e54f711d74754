import { useEffect } from "react";
import { useStore } from "zustand";

import type { SpeedGroup } from "@/services/playback/playbackService";
import type { Player } from "@/services/playback/player";
import { useServices } from "@/services/ServicesContext";

/** In the order in which the speed button cycles through them. */
const SPEEDS: Record<SpeedGroup, readonly number[]> = {
  clip: [1, 0.75, 0.5],
  story: [1, 0.75, 0.5, 1.25],
  chapter: [1, 1.25, 1.5, 2, 0.5, 0.75],
};

export type PlaybackSpeed = { speed: number; cycleSpeed: () => void };

/** Keeps `player` at the speed of `group`, which carries over between sources and screens. */
export function usePlaybackSpeed(player: Player, group: SpeedGroup): PlaybackSpeed {
  const { speedStore } = useServices().playback;
  const speed = useStore(speedStore, (speeds) => speeds[group]);

  useEffect(() => player.setRate(speed), [player, speed]);

  function cycleSpeed(): void {
    const speeds = SPEEDS[group];
    speedStore.setState({ [group]: speeds[(speeds.indexOf(speed) + 1) % speeds.length] });
  }

  return { speed, cycleSpeed };
}
