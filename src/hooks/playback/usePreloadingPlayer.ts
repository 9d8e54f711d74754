import { useEffect, useEffectEvent } from "react";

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
  const startMs = source?.startMs ?? 0;
  // Until the current source is moving, a preload would compete with it for bandwidth and CPU.
  const canPreload = usePlayerState(
    player,
    (state) => state.url === url && state.positionMs > startMs,
  );
  const loadSource = useEffectEvent(() => {
    if (!source) return player.unload();
    ensureLoaded(player, source);
    // A paused player goes on downloading, which would delay a source that has not loaded yet.
    const isStandbyObsolete = standbyPlayer.state.url !== nextUrl;
    if (player.state.status === "loading" && isStandbyObsolete) standbyPlayer.unload();
  });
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
  if (!player.hasSource(source.url)) player.load(source);
}
