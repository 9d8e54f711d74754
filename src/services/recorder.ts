import type { LevelSample } from "@/domain/comparison";

export type ActiveRecording = {
  readLevel(): LevelSample;
  /** Releases the microphone and resolves to the recording's URL. Call it exactly once. */
  stop(): Promise<string>;
};

export type Recorder = {
  /** Shows the system prompt on first use. Resolves to whether recording is allowed. */
  requestPermission(): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Call `playback.prepareRecording` first. */
  startRecording(): Promise<ActiveRecording>;
  /** Deletes every recording, including those that a killed process left. */
  deleteRecordings(): Promise<void>;
};
