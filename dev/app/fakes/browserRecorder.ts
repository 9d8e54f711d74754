import { AudioModule, type AudioRecorder, type RecordingOptions } from "expo-audio";

import { expoRecorder, startNativeRecorder } from "@/services/expoRecorder";
import type { Recorder } from "@/services/recorder";

/** expo-audio's web build names its recorder class differently, and its types omit that. */
type WebAudioModule = {
  AudioRecorderWeb: new (options: Partial<RecordingOptions>) => AudioRecorder;
};

/** Records from the browser's microphone into blobs, whose URLs it lists in `recordingUrls`. */
export function createBrowserRecorder(recordingUrls: string[]): Recorder {
  const { AudioRecorderWeb } = AudioModule as unknown as WebAudioModule;

  return {
    requestPermission: expoRecorder.requestPermission,
    // A page cannot open the browser's settings.
    openSettings: async () => undefined,
    async startRecording() {
      const recording = await startNativeRecorder(
        new AudioRecorderWeb({ isMeteringEnabled: true }),
      );
      return {
        readLevel: recording.readLevel,
        async stop() {
          const url = await recording.stop();
          recordingUrls.push(url);
          return url;
        },
      };
    },
    async deleteRecordings() {
      for (const url of recordingUrls.splice(0)) URL.revokeObjectURL(url);
    },
  };
}
