import { useDeferredValue, useEffect, useEffectEvent } from "react";

import type { MediaSource } from "@/services/playback/mediaBackend";
import type { Player } from "@/services/playback/player";

import { usePauseOnBlur } from "./usePauseOnBlur";
import { usePlayer, usePlayerState } from "./usePlayer";

export type PreloadingPlayer = {
  /** The player of the current source. */
  player: Player;
  /** Both players, in a stable order. Each needs a mounted view. */
  players: readonly Player[];
};

/**
 * Loads a sequence of sources into two players that alternate as `sequenceIndex` advances, so the
 * next source is buffered and seeked before it is needed.
 */
export function usePreloadingPlayer(
  sequenceIndex: number,
  source: MediaSource | null,
  nextSource: MediaSource | null,
): PreloadingPlayer {
  const evenPlayer = usePlayer(null);
  const oddPlayer = usePlayer(null);
  const isEven = sequenceIndex % 2 === 0;
  const player = isEven ? evenPlayer : oddPlayer;
  const standbyPlayer = isEven ? oddPlayer : evenPlayer;
  const url = source?.url;
  const nextUrl = nextSource?.url;
  // Preloading earlier would take bandwidth from the current source.
  const isReady = usePlayerState(player, (state) => state.url === url && state.status === "ready");
  // Creating a native player is slow, so it waits until the change of source has been drawn.
  const canPreload = useDeferredValue(player) === player && isReady;
  const loadSource = useEffectEvent(() =>
    source ? ensureLoaded(player, source) : player.unload(),
  );
  const preloadSource = useEffectEvent(() => nextSource && ensureLoaded(standbyPlayer, nextSource));

  useEffect(() => {
    loadSource();
    return () => player.pause();
  }, [player, url]);

  useEffect(() => {
    if (canPreload) preloadSource();
  }, [standbyPlayer, nextUrl, canPreload]);

  usePauseOnBlur(player);
  return { player, players: [evenPlayer, oddPlayer] };
}

function ensureLoaded(player: Player, source: MediaSource): void {
  if (player.state.url !== source.url || player.state.status === "error") player.load(source);
}
