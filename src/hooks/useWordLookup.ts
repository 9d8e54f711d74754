import type { Chapter } from "@/data/generated";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import { createTermKey } from "@/domain/termKey";

import { useWordSheet } from "./useWordSheet";

/** A clip, a story or a chapter. */
type Recording = Pick<Chapter, "lang" | "accent"> & Partial<Pick<Chapter, "vocabulary">>;

type LookUpWord = (recording: Recording, word: string, context: string | undefined) => void;

/** Returns a function that opens Word Sheet for a word of a recording, in its speaker's accent. */
export function useWordLookup(): LookUpWord {
  const openWordSheet = useWordSheet();

  return ({ lang, accent, vocabulary }, word, context) => {
    const keyWord = vocabulary?.find((item) => createTermKey(item.word) === createTermKey(word));
    openWordSheet({
      word,
      lang,
      accent: getSpeakerAccent(accent),
      context,
      gloss: keyWord?.meaning ?? undefined,
      cachedIpa: keyWord?.ipa ?? undefined,
    });
  };
}
