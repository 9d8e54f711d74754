import { createStore } from "zustand/vanilla";

import { getGapMs } from "@/domain/queuePlan";
import {
  findSegmentIndex,
  getSentenceRange,
  type Segment,
  type TimeRange,
} from "@/domain/transcript";
import type { Player } from "@/services/playback/player";
import { Timer } from "@/utils/timer";

/** `gapMs` is the length of the current pause for repeating, or null outside one. */
type ShadowingState = { isEnabled: boolean; gapMs: number | null };

/**
 * While enabled, pauses `player` after each sentence for as long as the sentence lasted. It
 * follows the player's state, so seeks, loops and pauses from any control need no handling.
 */
export class ShadowingSession {
  readonly store = createStore<ShadowingState>(() => ({ isEnabled: false, gapMs: null }));
  private readonly gapTimer = new Timer();
  private isRangePending = false;

  constructor(
    private readonly player: Player,
    private readonly segments: readonly Segment[],
  ) {}

  /** Starts following the player, and returns the function that stops. */
  connect(): () => void {
    const unsubscribe = this.player.store.subscribe(() => this.followPlayer());
    return () => {
      unsubscribe();
      this.cancelGap();
    };
  }

  setEnabled(isEnabled: boolean): void {
    const isInGap = this.gapTimer.isPending;
    this.cancelGap();
    this.store.setState({ isEnabled });
    if (isEnabled) this.followPlayer();
    else if (isInGap) this.resumePlayback();
    // A seek is what cancels the player's pending range.
    else if (this.isRangePending) this.player.seekTo(this.player.getLivePositionMs());
  }

  /** Ends the pause for repeating and leaves the player paused. */
  cancelGap(): void {
    this.gapTimer.cancel();
    this.store.setState({ gapMs: null });
  }

  private followPlayer(): void {
    if (!this.store.getState().isEnabled || !this.player.state.isPlaying) return;
    if (this.gapTimer.isPending) this.cancelGap();
    const range = this.isRangePending ? null : this.findUpcomingRange();
    if (range) void this.playSentence(range);
  }

  /** Returns what remains of the current sentence or, at its end, the sentence to play next. */
  private findUpcomingRange(): TimeRange | null {
    const { positionMs, loopRange } = this.player.state;
    const index = findSegmentIndex(this.segments, positionMs);
    const { endMs } = getSentenceRange(this.segments, index);
    // After a range, the player reports the last millisecond inside it.
    if (positionMs < endMs - 1) return { startMs: this.player.getLivePositionMs(), endMs };
    if (loopRange) return loopRange;
    return index + 1 < this.segments.length ? getSentenceRange(this.segments, index + 1) : null;
  }

  private async playSentence(range: TimeRange): Promise<void> {
    this.isRangePending = true;
    const result = await this.player.playRange(range);
    this.isRangePending = false;
    if (result !== "completed") return this.followPlayer();
    const sentence = this.segments[findSegmentIndex(this.segments, range.endMs - 1)] ?? range;
    const gapMs = getGapMs((sentence.endMs - sentence.startMs) / this.player.state.rate, 1);
    this.store.setState({ gapMs });
    this.gapTimer.start(gapMs, () => {
      this.cancelGap();
      this.resumePlayback();
    });
  }

  private resumePlayback(): void {
    const { hasEnded, loopRange } = this.player.state;
    if (!hasEnded) this.player.play();
    else if (loopRange) this.player.playFrom(loopRange.startMs);
  }
}
