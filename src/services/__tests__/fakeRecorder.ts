import type { ActiveRecording, Recorder } from "../recorder";

/** A microphone with a constant level, whose clock follows Jest's fake timers. */
export class FakeRecorder implements Recorder {
  isPermitted = true;
  isMicrophoneBusy = false;
  isRecording = false;
  levelDb = -20;
  /** The recordings that exist on the simulated disk. */
  fileUrls: string[] = [];
  private recordingCount = 0;

  requestPermission = jest.fn(async () => this.isPermitted);
  openSettings = jest.fn(async () => undefined);

  async startRecording(): Promise<ActiveRecording> {
    if (this.isMicrophoneBusy) throw new Error("the microphone is in use");
    this.recordingCount += 1;
    const url = `file:///cache/recording-${this.recordingCount}.m4a`;
    const startTimeMs = Date.now();
    this.fileUrls.push(url);
    this.isRecording = true;
    return {
      readLevel: () => ({ timeMs: Date.now() - startTimeMs, levelDb: this.levelDb }),
      stop: async () => {
        this.isRecording = false;
        return url;
      },
    };
  }

  async deleteRecordings(): Promise<void> {
    this.fileUrls = [];
  }
}
