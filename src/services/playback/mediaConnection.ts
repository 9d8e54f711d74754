import { Timer } from "@/utils/timer";

import type { MediaBackend, MediaEngine, MediaEvents, MediaSource } from "./mediaBackend";
import { PositionReader } from "./positionReader";

/** A source that loads or stalls for this long has failed. */
export const LOAD_TIMEOUT_MS = 15_000;

/** Events arrive asynchronously: one this soon after a command results from that command. */
const COMMAND_LATENCY_MS = 300;

/**
 * Wraps an engine so that commands are valid at any time. Native players drop commands until they
 * are ready, so these are deferred. `onPlayingChange` reports external changes only, such as a
 * phone call, unplugged headphones or the lock screen.
 */
export class MediaConnection {
  readonly engine: MediaEngine;
  private readonly positionReader: PositionReader;
  private readonly loadTimer = new Timer();
  private phase: "loading" | "ready" | "buffering" | "released" = "loading";
  private initialPositionMs: number;
  /** `null` while paused. */
  private requestedRate: number | null = null;
  private lastCommandAt = -Infinity;

  constructor(
    backend: MediaBackend,
    source: MediaSource,
    private readonly events: MediaEvents,
  ) {
    this.initialPositionMs = source.startMs ?? 0;
    this.engine = backend.createEngine(source, {
      onReady: () => this.handleReady(),
      onBuffering: () => this.handleBuffering(),
      onPlayingChange: (isPlaying) => this.handlePlayingChange(isPlaying),
      onProgress: () => this.isLoaded && events.onProgress(),
      onEnd: () => this.isLoaded && events.onEnd(),
      onError: () => this.phase !== "released" && events.onError(),
    });
    this.positionReader = new PositionReader(this.engine);
    this.loadTimer.start(LOAD_TIMEOUT_MS, events.onError);
  }

  private get isLoaded(): boolean {
    return this.phase === "ready" || this.phase === "buffering";
  }

  getPositionMs(rate: number): number {
    return this.isLoaded ? this.positionReader.readPositionMs(rate) : this.initialPositionMs;
  }

  play(rate: number): void {
    this.requestedRate = rate;
    if (this.phase === "buffering") this.loadTimer.start(LOAD_TIMEOUT_MS, this.events.onError);
    this.sendCommand(() => this.engine.play(rate));
  }

  pause(): void {
    this.requestedRate = null;
    if (this.phase === "buffering") this.loadTimer.cancel();
    this.sendCommand(() => this.engine.pause());
  }

  seekTo(positionMs: number): void {
    this.initialPositionMs = positionMs;
    this.sendCommand(() => this.positionReader.seekTo(positionMs));
  }

  release(): void {
    this.phase = "released";
    this.loadTimer.cancel();
    this.engine.release();
  }

  private sendCommand(command: () => void): void {
    if (!this.isLoaded) return;
    this.lastCommandAt = Date.now();
    command();
  }

  private handleReady(): void {
    if (this.phase === "ready" || this.phase === "released") return;
    const isFirstLoad = this.phase === "loading";
    this.phase = "ready";
    this.loadTimer.cancel();
    if (isFirstLoad) {
      this.seekTo(this.initialPositionMs);
      if (this.requestedRate !== null) this.play(this.requestedRate);
    }
    this.events.onReady();
  }

  private handleBuffering(): void {
    if (this.phase !== "ready") return;
    this.phase = "buffering";
    if (this.requestedRate !== null) this.loadTimer.start(LOAD_TIMEOUT_MS, this.events.onError);
    this.events.onBuffering();
  }

  private handlePlayingChange(isPlaying: boolean): void {
    const isExpected = isPlaying === (this.requestedRate !== null);
    const followsCommand = Date.now() - this.lastCommandAt < COMMAND_LATENCY_MS;
    if (this.isLoaded && !isExpected && !followsCommand) this.events.onPlayingChange(isPlaying);
  }
}
