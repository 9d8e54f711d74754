import * as ExpoSpeech from "expo-speech";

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

export const phoneSpeech: Speech = {
  speak: (text, { locale, rate }) =>
    new Promise((resolve, reject) => {
      ExpoSpeech.speak(text, {
        language: locale,
        rate,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
  stop: () => void ExpoSpeech.stop(),
};
