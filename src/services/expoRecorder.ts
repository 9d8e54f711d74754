import {
  AudioModule,
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { Directory, Paths } from "expo-file-system";
import { Linking, Platform } from "react-native";

import type { ActiveRecording, Recorder } from "./recorder";

/** expo-audio writes `recording-<uuid>.m4a` into this subdirectory of the cache. */
const RECORDING_DIRECTORY_NAME = Platform.OS === "ios" ? "ExpoAudio" : "Audio";
const RECORDING_FILE_PREFIX = "recording-";
/** The level that expo-audio reports for digital silence. */
const MIN_LEVEL_DB = -160;

/** The native constructor takes the platform's options at the top level. */
function createRecordingOptions(): RecordingOptions {
  const preset = RecordingPresets.HIGH_QUALITY;
  const platformOptions = Platform.OS === "ios" ? preset.ios : preset.android;
  return { ...preset, ...platformOptions, numberOfChannels: 1, isMeteringEnabled: true };
}

/** Starts `nativeRecorder`, and releases it on failure or when the recording stops. */
export async function startNativeRecorder(nativeRecorder: AudioRecorder): Promise<ActiveRecording> {
  try {
    await nativeRecorder.prepareToRecordAsync();
    nativeRecorder.record();
  } catch (error) {
    nativeRecorder.release();
    throw error;
  }

  return {
    readLevel() {
      const { durationMillis, metering = MIN_LEVEL_DB } = nativeRecorder.getStatus();
      return { timeMs: durationMillis, levelDb: metering };
    },
    async stop() {
      try {
        await nativeRecorder.stop();
        if (!nativeRecorder.uri) throw new Error("AudioRecorder.uri is empty after stop()");
        return nativeRecorder.uri;
      } finally {
        nativeRecorder.release();
      }
    },
  };
}

export const expoRecorder: Recorder = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  // One native recorder for each recording: on iOS a reused one overwrites its file.
  startRecording: async () =>
    startNativeRecorder(new AudioModule.AudioRecorder(createRecordingOptions())),

  async deleteRecordings() {
    const directory = new Directory(Paths.cache, RECORDING_DIRECTORY_NAME);
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if (entry.name.startsWith(RECORDING_FILE_PREFIX)) entry.delete();
    }
  },
};
