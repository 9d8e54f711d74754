import * as ExpoSpeech from "expo-speech";
import { Platform } from "react-native";

export type SpeechOptions = {
  /** BCP 47 tag of the voice, such as `en-GB`. */
  locale: string;
  rate: number;
};

export type Speech = {
  /** Resolves when the utterance ends or is stopped; rejects when synthesis fails. */
  speak(text: string, options: SpeechOptions): Promise<void>;
  stop(): void;
};

/** Android drops the region of `language`, so only a voice's identifier selects an accent. */
async function findAndroidVoiceId(locale: string): Promise<string | undefined> {
  const voices = await ExpoSpeech.getAvailableVoicesAsync();
  return voices.find(({ language, name }) => language === locale && !name.endsWith("-network"))
    ?.identifier;
}

export function createPhoneSpeech(): Speech {
  let stopCount = 0;

  return {
    async speak(text, { locale, rate }) {
      const initialStopCount = stopCount;
      const voice = Platform.OS === "android" ? await findAndroidVoiceId(locale) : undefined;
      if (stopCount !== initialStopCount) return;
      await new Promise<void>((resolve, reject) => {
        ExpoSpeech.speak(text, {
          language: locale,
          voice,
          rate,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      });
    },
    stop() {
      stopCount += 1;
      void ExpoSpeech.stop();
    },
  };
}
