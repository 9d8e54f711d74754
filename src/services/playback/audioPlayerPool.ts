import { createAudioPlayer, type AudioPlayer } from "expo-audio";

import { POLL_INTERVAL_MS, type MediaSource } from "./mediaBackend";

/**
 * Creates and releases expo-audio players. Consecutive lock-screen sources share one player:
 * releasing it stops Android's foreground service, which cannot restart in the background, and
 * each activation on iOS adds another set of lock-screen handlers.
 */
export class AudioPlayerPool {
  private idleLockScreenPlayer: AudioPlayer | null = null;

  acquirePlayer({ url, lockScreen }: MediaSource): AudioPlayer {
    const idlePlayer = this.idleLockScreenPlayer;
    if (lockScreen && idlePlayer) {
      this.idleLockScreenPlayer = null;
      idlePlayer.replace(url);
      idlePlayer.updateLockScreenMetadata(lockScreen);
      return idlePlayer;
    }

    const player = createAudioPlayer(url, {
      updateInterval: POLL_INTERVAL_MS,
      // Otherwise iOS deactivates the session on pause, which silences the source that plays next.
      keepAudioSessionActive: true,
    });
    // Android stops background audio after about three minutes unless it owns the lock screen.
    if (lockScreen) {
      player.setActiveForLockScreen(true, lockScreen, {
        showSeekBackward: true,
        showSeekForward: true,
      });
    }
    return player;
  }

  /** A lock-screen player stays available until the current task ends. */
  releasePlayer(player: AudioPlayer, { lockScreen }: MediaSource): void {
    if (!lockScreen) return destroyPlayer(player);
    this.destroyIdlePlayer();
    this.idleLockScreenPlayer = player;
    void Promise.resolve().then(() => this.destroyIdlePlayer());
  }

  private destroyIdlePlayer(): void {
    const player = this.idleLockScreenPlayer;
    if (!player) return;
    this.idleLockScreenPlayer = null;
    player.clearLockScreenControls();
    destroyPlayer(player);
  }
}

function destroyPlayer(player: AudioPlayer): void {
  player.remove();
  player.release();
}
