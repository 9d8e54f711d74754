import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import { Platform } from "react-native";

import { POLL_INTERVAL_MS, type MediaSource } from "./mediaBackend";

/**
 * Creates and releases expo-audio players. Consecutive lock-screen sources share one player:
 * releasing it stops Android's foreground service, which cannot restart in the background.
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

  /** A lock-screen player can be acquired again at once; otherwise it is reset in a microtask. */
  releasePlayer(player: AudioPlayer, { lockScreen }: MediaSource): void {
    if (!lockScreen) return destroyPlayer(player);
    this.resetIdlePlayer();
    this.idleLockScreenPlayer = player;
    void Promise.resolve().then(() => this.resetIdlePlayer());
  }

  private resetIdlePlayer(): void {
    const player = this.idleLockScreenPlayer;
    if (!player) return;
    // On iOS each `setActiveForLockScreen` adds command handlers that are never removed, so after a
    // second call every command would run twice. The player stays active, without a source.
    if (Platform.OS === "ios") {
      // `replace(null)` throws on iOS.
      player.replace({});
      player.updateLockScreenMetadata({ title: "", artist: "" });
      return;
    }
    this.idleLockScreenPlayer = null;
    player.clearLockScreenControls();
    destroyPlayer(player);
  }
}

function destroyPlayer(player: AudioPlayer): void {
  player.remove();
  player.release();
}
