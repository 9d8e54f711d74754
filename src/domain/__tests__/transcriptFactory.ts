import { normalizeWord, tokenizeText } from "../normalization";
import type { Segment } from "../transcript";

export const WORD_DURATION_MS = 400;

/** Times each word at `WORD_DURATION_MS`, with `pauseMs` of silence before each sentence. */
export function createTranscript(sentences: string[], pauseMs = 500): Segment[] {
  let timeMs = 0;
  return sentences.map((text, index) => {
    timeMs += pauseMs;
    const startMs = timeMs;
    const tokens = tokenizeText(text).map((word) => ({
      text: word,
      norm: normalizeWord(word),
      startMs: timeMs,
      endMs: (timeMs += WORD_DURATION_MS),
    }));
    return { text, startMs, endMs: timeMs, startsParagraph: index === 0, tokens };
  });
}
