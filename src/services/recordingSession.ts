import { createStore } from "zustand/vanilla";

import type { LevelSample } from "@/domain/comparison";
import { Timer } from "@/utils/timer";

import type { PlaybackService } from "./playback/playbackService";
import type { ActiveRecording, Recorder } from "./recorder";

const LEVEL_INTERVAL_MS = 50;

export type RecordingState = {
  status: "idle" | "starting" | "recording" | "stopping" | "recorded" | "denied" | "failed";
  samples: LevelSample[];
  /** Set only in the `recorded` status. */
  url: string | null;
};

const IDLE_STATE: RecordingState = { status: "idle", samples: [], url: null };

/** Holds at most one recording, from the permission request to the deletion of its file. */
export class RecordingSession {
  readonly store = createStore<RecordingState>(() => IDLE_STATE);
  private readonly levelTimer = new Timer();
  private activeRecording: ActiveRecording | null = null;
  /** Incremented by `discard`, so that a pending `start` or `stop` detects its cancellation. */
  private generation = 0;

  constructor(
    private readonly recorder: Recorder,
    private readonly playback: PlaybackService,
    private readonly limitMs: number,
  ) {}

  /** Replaces the previous recording. Stops by itself after `limitMs`. */
  async start(): Promise<void> {
    if (["starting", "recording", "stopping"].includes(this.store.getState().status)) return;
    const { generation } = this;
    this.store.setState({ ...IDLE_STATE, status: "starting" });
    try {
      await this.recorder.deleteRecordings();
      const isPermitted = await this.recorder.requestPermission();
      if (generation !== this.generation) return;
      if (!isPermitted) return this.store.setState({ status: "denied" });
      await this.playback.prepareRecording();
      this.activeRecording = await this.recorder.startRecording();
      if (generation !== this.generation) return await this.discard();
      this.store.setState({ status: "recording" });
      this.pollLevel();
    } catch {
      this.store.setState({ status: "failed" });
    }
  }

  async stop(): Promise<void> {
    const recording = this.takeActiveRecording();
    if (!recording) return;
    const { generation } = this;
    this.store.setState({ status: "stopping" });
    const url = await recording.stop().catch(() => null);
    if (generation !== this.generation) return this.discard();
    this.store.setState(url ? { status: "recorded", url } : { ...IDLE_STATE, status: "failed" });
  }

  /** Releases the microphone and deletes the recording. The next launch retries a failure. */
  async discard(): Promise<void> {
    this.generation += 1;
    this.store.setState(IDLE_STATE);
    await this.takeActiveRecording()?.stop().catch(console.warn);
    await this.recorder.deleteRecordings().catch(console.warn);
  }

  private takeActiveRecording(): ActiveRecording | null {
    const recording = this.activeRecording;
    this.activeRecording = null;
    this.levelTimer.cancel();
    return recording;
  }

  private pollLevel(): void {
    if (!this.activeRecording) return;
    const sample = this.activeRecording.readLevel();
    this.store.setState(({ samples }) => ({ samples: [...samples, sample] }));
    if (sample.timeMs >= this.limitMs) void this.stop();
    else this.levelTimer.start(LEVEL_INTERVAL_MS, () => this.pollLevel());
  }
}
