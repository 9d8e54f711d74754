import { createStore, type StoreApi } from "zustand/vanilla";

import type { MediaBackend } from "./mediaBackend";
import { Player } from "./player";

/** The speed carries over between the sources of a group, and not between groups. */
export type SpeedGroup = "clip" | "story" | "chapter";

export type PlaybackService = {
  readonly speedStore: StoreApi<Record<SpeedGroup, number>>;
  /** Starting a player pauses every other one. */
  createPlayer(): Player;
  /** Pauses the current player. See `Player.suspend`. */
  suspend(): () => void;
  /** Pauses playback and enables the microphone. Call it before each recording. */
  prepareRecording(): Promise<void>;
};

export function createPlaybackService(backend: MediaBackend): PlaybackService {
  let activePlayer: Player | null = null;

  function configurePlaybackSession(): void {
    // A refusal, as during a phone call, leaves the previous configuration in effect.
    backend.configureSession({ allowsRecording: false }).catch(console.warn);
  }

  function activatePlayer(player: Player): void {
    if (player === activePlayer) return;
    if (activePlayer?.state.isPlaying) activePlayer.pause();
    activePlayer = player;
    // expo-video and recording both change the iOS session, so it is configured on each switch.
    configurePlaybackSession();
  }

  // The phone's voice shares the session, and iOS's default session obeys the silent switch.
  configurePlaybackSession();
  backend.addHeadphonesDisconnectListener(() => activePlayer?.pause());

  return {
    speedStore: createStore(() => ({ clip: 1, story: 1, chapter: 1 })),
    createPlayer: () => new Player(backend, activatePlayer),
    suspend: () => activePlayer?.suspend() ?? (() => {}),
    prepareRecording() {
      activePlayer?.pause();
      activePlayer = null;
      return backend.configureSession({ allowsRecording: true });
    },
  };
}
