import { createStore } from "zustand/vanilla";

import type { Clock } from "../clock";
import type { Player } from "../playback/player";

import { MS_PER_MINUTE } from "@/domain/timeUnits";

/** A number is a duration in minutes. */
export type SleepSetting = "off" | "chapterEnd" | number;

type SleepState = { setting: SleepSetting; endsAtMs: number | null };

/** Pauses `player`. It reads the clock on player events: Android stops timers in the background. */
export class SleepTimer {
  readonly store = createStore<SleepState>(() => ({ setting: "off", endsAtMs: null }));

  constructor(
    player: Player,
    private readonly clock: Clock,
  ) {
    player.store.subscribe((_, previous) => {
      const remainingMs = this.getRemainingMs();
      if (remainingMs === null || remainingMs > 0) return;
      this.setSetting("off");
      // A timer that ran out during a pause must not stop the next playback.
      if (previous.isPlaying) player.pause();
    });
  }

  setSetting(setting: SleepSetting): void {
    const endsAtMs =
      typeof setting === "number" ? this.clock.getNowMs() + setting * MS_PER_MINUTE : null;
    this.store.setState({ setting, endsAtMs });
  }

  getRemainingMs(): number | null {
    const { endsAtMs } = this.store.getState();
    return endsAtMs === null ? null : endsAtMs - this.clock.getNowMs();
  }

  /** Returns whether playback stops at this chapter's end, and turns the timer off if so. */
  consumeChapterEnd(): boolean {
    const isDue = this.store.getState().setting === "chapterEnd";
    if (isDue) this.setSetting("off");
    return isDue;
  }
}
