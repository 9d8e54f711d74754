import { createStore } from "zustand/vanilla";

import type { TimeRange } from "@/domain/transcript";
import { Timer } from "@/utils/timer";

import { POLL_INTERVAL_MS, type MediaBackend, type MediaSource } from "./mediaBackend";
import { MediaConnection } from "./mediaConnection";
import { UNLOADED_STATE, type PlayerState, type RangeResult } from "./playerState";

/** A range ends when less than this remains; a shorter timer would only add its own latency. */
const BOUNDARY_TOLERANCE_MS = 8;

type PendingRange = TimeRange & { resolve: (result: RangeResult) => void };

/** Plays one video or audio source at a time and publishes its state in `store`. */
export class Player {
  readonly store = createStore<PlayerState>(() => ({ ...UNLOADED_STATE, rate: 1, loadCount: 0 }));
  private readonly pollTimer = new Timer();
  private source: MediaSource | null = null;
  private connection: MediaConnection | null = null;
  private pendingRange: PendingRange | null = null;
  private isSuspended = false;

  /** `onPlay` is called before each start, so that its owner can pause the other players. */
  constructor(
    private readonly backend: MediaBackend,
    private readonly onPlay: (player: Player) => void,
  ) {}

  get state(): PlayerState {
    return this.store.getState();
  }

  get playsInBackground(): boolean {
    return this.source?.kind === "audio" || this.source?.playsInBackground === true;
  }

  /** Whether `url` is loading or loaded, and has not failed. */
  hasSource(url: string): boolean {
    return this.state.url === url && this.state.status !== "error";
  }

  /** Reads the native position, for animations that need more than the 100 ms poll. */
  getLivePositionMs(): number {
    const { isPlaying, positionMs, rate } = this.state;
    return isPlaying && this.connection ? this.connection.getPositionMs(rate) : positionMs;
  }

  /** Replaces the source. The player is paused at `source.startMs` and accepts commands at once. */
  load(source: MediaSource): void {
    this.disconnect("cancelled");
    this.source = source;
    this.connection = new MediaConnection(this.backend, source, {
      onReady: () => this.store.setState({ status: "ready" }),
      onBuffering: () => this.store.setState({ status: "buffering" }),
      onPlayingChange: (isPlaying) => (isPlaying ? this.play() : this.pause()),
      onProgress: () => this.pollPosition(),
      onEnd: () => this.handleEnd(),
      onError: () => this.handleError(),
    });
    this.store.setState({
      ...UNLOADED_STATE,
      status: "loading",
      url: source.url,
      loadCount: this.state.loadCount + 1,
      positionMs: source.startMs ?? 0,
      videoPlayer: this.connection.engine.videoPlayer,
    });
  }

  /** Releases the native player. `load` may be called again. */
  unload(): void {
    this.disconnect("cancelled");
    this.source = null;
    this.store.setState(UNLOADED_STATE);
  }

  /** Loads the source again at the current position, paused. */
  reload(): void {
    if (this.source) this.load({ ...this.source, startMs: this.state.positionMs });
  }

  /** Resumes playback, or restarts it after the end. Does nothing in the `error` status. */
  play(): void {
    if (!this.connection) return;
    if (this.state.hasEnded) this.moveTo(0);
    this.isSuspended = false;
    this.onPlay(this);
    this.connection.play(this.state.rate);
    this.store.setState({ isPlaying: true });
    this.pollPosition();
  }

  /** Keeps the current range and loop, so that `play` continues them. */
  pause(): void {
    this.isSuspended = false;
    if (!this.connection || !this.state.isPlaying) return;
    this.pollTimer.cancel();
    this.connection.pause();
    this.store.setState({ isPlaying: false, positionMs: this.getLivePositionMs() });
  }

  /** Pauses and returns a function that resumes. A later `pause` or `load` disables that function. */
  suspend(): () => void {
    if (!this.state.isPlaying) return () => {};
    this.pause();
    this.isSuspended = true;
    return () => {
      if (this.isSuspended) this.play();
    };
  }

  togglePlayback(): void {
    if (this.state.isPlaying) this.pause();
    else this.play();
  }

  /** Cancels the current range, and the loop if `positionMs` is outside it. */
  seekTo(positionMs: number): void {
    this.settleRange("cancelled");
    const { loopRange } = this.state;
    if (loopRange && !isInRange(positionMs, loopRange)) this.store.setState({ loopRange: null });
    this.moveTo(Math.max(0, Math.round(positionMs)));
  }

  playFrom(positionMs: number): void {
    this.seekTo(positionMs);
    this.play();
  }

  /** Plays `range` once and pauses at its end. */
  playRange(range: TimeRange): Promise<RangeResult> {
    if (!this.connection) return Promise.resolve("failed");
    this.seekTo(range.startMs);
    return new Promise((resolve) => {
      this.pendingRange = { ...range, resolve };
      this.play();
    });
  }

  /** Repeats `range` during playback, seeking to it if necessary. `null` ends the loop. */
  setLoop(range: TimeRange | null): void {
    if (range && !isInRange(this.state.positionMs, range)) this.seekTo(range.startMs);
    this.store.setState({ loopRange: range });
    this.pollPosition();
  }

  setRate(rate: number): void {
    if (rate === this.state.rate) return;
    this.store.setState({ rate });
    if (this.state.isPlaying) this.play();
  }

  private moveTo(positionMs: number): void {
    this.connection?.seekTo(positionMs);
    this.store.setState({ positionMs, hasEnded: false });
  }

  /** Publishes the position. The next poll is scheduled early if the range ends before it. */
  private pollPosition(): void {
    const { isPlaying, rate, loopRange } = this.state;
    if (!this.connection || !isPlaying) return;
    const positionMs = this.connection.getPositionMs(rate);
    const endMs = (this.pendingRange ?? loopRange)?.endMs ?? Infinity;
    const remainingMs = (endMs - positionMs) / rate;
    if (remainingMs <= BOUNDARY_TOLERANCE_MS) return this.handleBoundary();
    // Above normal speed the poll is faster too, or the highlight would skip short words.
    const intervalMs = POLL_INTERVAL_MS / Math.max(rate, 1);
    this.pollTimer.start(Math.min(intervalMs, remainingMs), () => this.pollPosition());
    this.store.setState({ positionMs });
  }

  private handleBoundary(): void {
    const { loopRange } = this.state;
    if (this.pendingRange) {
      this.pollTimer.cancel();
      this.connection?.pause();
      // The published position stays inside the range, so the next word is not highlighted.
      const { endMs } = this.pendingRange;
      const positionMs = Number.isFinite(endMs) ? endMs - 1 : this.state.positionMs;
      this.store.setState({ isPlaying: false, positionMs });
      this.settleRange("completed");
    } else if (loopRange) {
      this.moveTo(loopRange.startMs);
      this.pollTimer.start(POLL_INTERVAL_MS, () => this.pollPosition());
    }
  }

  private handleEnd(): void {
    const { loopRange } = this.state;
    if (loopRange && !this.pendingRange) return this.playFrom(loopRange.startMs);
    this.pause();
    this.store.setState({ hasEnded: true });
    this.settleRange("completed");
  }

  private handleError(): void {
    this.disconnect("failed");
    this.store.setState({ status: "error", isPlaying: false, videoPlayer: null });
  }

  private settleRange(result: RangeResult): void {
    this.pendingRange?.resolve(result);
    this.pendingRange = null;
  }

  private disconnect(rangeResult: RangeResult): void {
    this.isSuspended = false;
    this.pollTimer.cancel();
    this.settleRange(rangeResult);
    this.connection?.release();
    this.connection = null;
  }
}

function isInRange(positionMs: number, range: TimeRange): boolean {
  return positionMs >= range.startMs && positionMs < range.endMs;
}
