import type { MediaBackend, MediaEngine, MediaEvents, MediaSource } from "../mediaBackend";

/** An engine whose position advances with `Date.now()`, so Jest's fake timers control it. */
export class FakeMediaEngine implements MediaEngine {
  readonly videoPlayer = null;
  isPlaying = false;
  isReleased = false;
  rate = 1;
  /** How long a seek takes to change the position. */
  seekLatencyMs = 0;
  readonly seeks: { fromMs: number; toMs: number }[] = [];
  private basePositionMs = 0;
  private baseTime = Date.now();

  constructor(
    readonly source: MediaSource,
    readonly events: MediaEvents,
  ) {}

  getPositionMs(): number {
    return this.basePositionMs + (this.isPlaying ? (Date.now() - this.baseTime) * this.rate : 0);
  }

  play(rate: number): void {
    this.setPosition(this.getPositionMs());
    this.rate = rate;
    this.isPlaying = true;
  }

  pause(): void {
    this.setPosition(this.getPositionMs());
    this.isPlaying = false;
  }

  seekTo(positionMs: number): void {
    this.seeks.push({ fromMs: this.getPositionMs(), toMs: positionMs });
    if (this.seekLatencyMs === 0) this.setPosition(positionMs);
    else setTimeout(() => this.setPosition(positionMs), this.seekLatencyMs);
  }

  release(): void {
    this.pause();
    this.isReleased = true;
  }

  private setPosition(positionMs: number): void {
    this.basePositionMs = positionMs;
    this.baseTime = Date.now();
  }
}

/** Engines become ready in a microtask, unless their URL is in one of the two sets. */
export class FakeMediaBackend implements MediaBackend {
  readonly engines: FakeMediaEngine[] = [];
  readonly failingUrls = new Set<string>();
  readonly stalledUrls = new Set<string>();
  allowsRecording = false;
  disconnectHeadphones = () => {};

  get playingUrls(): string[] {
    return this.engines.filter((engine) => engine.isPlaying).map((engine) => engine.source.url);
  }

  /** Returns the most recently created engine of `url`. */
  getEngine(url: string): FakeMediaEngine {
    const engine = this.engines.filter(({ source }) => source.url === url).pop();
    if (!engine) throw new Error(`no engine was created for url ${url}`);
    return engine;
  }

  addHeadphonesDisconnectListener(listener: () => void): void {
    this.disconnectHeadphones = listener;
  }

  createEngine(source: MediaSource, events: MediaEvents): MediaEngine {
    const engine = new FakeMediaEngine(source, events);
    this.engines.push(engine);
    void Promise.resolve().then(() => {
      if (this.failingUrls.has(source.url)) events.onError();
      else if (!this.stalledUrls.has(source.url)) events.onReady();
    });
    return engine;
  }

  async configureSession({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
    this.allowsRecording = allowsRecording;
  }
}
