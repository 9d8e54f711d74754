import { createPhoneSpeech, type Speech } from "@/services/speech";

import { delay } from "./delay";

const SILENT_UTTERANCE_MS = 600;

/** Appends each utterance to `spokenTexts`. It is silent in a browser that has no voices. */
export function createFakeSpeech(spokenTexts: string[]): Speech {
  const phoneSpeech = createPhoneSpeech();
  return {
    speak(text, options) {
      spokenTexts.push(text);
      const hasVoices = speechSynthesis.getVoices().length > 0;
      return hasVoices ? phoneSpeech.speak(text, options) : delay(SILENT_UTTERANCE_MS);
    },
    stop: phoneSpeech.stop,
  };
}
