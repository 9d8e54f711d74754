import { setAudioModeAsync } from "expo-audio";

import { createAudioEngine } from "./audioEngine";
import type { MediaBackend } from "./mediaBackend";
import { createVideoEngine } from "./videoEngine";

export const expoMediaBackend: MediaBackend = {
  createEngine: (source, events) =>
    source.kind === "video" ? createVideoEngine(source, events) : createAudioEngine(source, events),

  // Every field is passed each time, because an omitted one is reset to false.
  configureSession: ({ allowsRecording }) =>
    setAudioModeAsync({
      allowsRecording,
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
    }),
};
