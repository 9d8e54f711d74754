import { requireOptionalNativeModule } from "expo";
import { setAudioModeAsync } from "expo-audio";

import { createAudioEngine } from "./audioEngine";
import { AudioPlayerPool } from "./audioPlayerPool";
import type { MediaBackend } from "./mediaBackend";
import { configureVideoCache, createVideoEngine } from "./videoEngine";

/** `modules/headphones`. It exists only on Android, since iOS pauses its players by itself. */
type HeadphonesModule = { addListener(eventName: "onDisconnect", listener: () => void): void };

export function createExpoMediaBackend(): MediaBackend {
  const audioPlayerPool = new AudioPlayerPool();
  configureVideoCache();

  return {
    createEngine: (source, events) =>
      source.kind === "video"
        ? createVideoEngine(source, events)
        : createAudioEngine(source, events, audioPlayerPool),

    // Every field is passed each time, because an omitted one is reset to false.
    configureSession: ({ allowsRecording }) =>
      setAudioModeAsync({
        allowsRecording,
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "doNotMix",
      }),

    addHeadphonesDisconnectListener: (listener) =>
      requireOptionalNativeModule<HeadphonesModule>("Headphones")?.addListener(
        "onDisconnect",
        listener,
      ),
  };
}
