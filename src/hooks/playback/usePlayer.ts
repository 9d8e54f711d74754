import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import type { MediaSource } from "@/services/playback/mediaBackend";
import type { Player } from "@/services/playback/player";
import type { PlayerState } from "@/services/playback/playerState";
import { useServices } from "@/services/ServicesContext";

/**
 * Returns a player that is released on unmount. It loads `source`, paused, whenever `source.url`
 * changes. With `null`, the caller may load sources itself.
 */
export function usePlayer(source: MediaSource | null): Player {
  const { playback } = useServices();
  const [player] = useState(playback.createPlayer);
  const loadSource = useEffectEvent(() => source && player.load(source));
  const url = source?.url;

  useEffect(() => {
    loadSource();
    return () => player.unload();
  }, [player, url]);

  return player;
}

/** Re-renders only when the selected value changes, so `selector` should return a primitive. */
export function usePlayerState<T>(player: Player, selector: (state: PlayerState) => T): T {
  return useStore(player.store, selector);
}
