import type { PronunciationRequest } from "@/data/pronunciationQueries";
import { createRequiredContext } from "@/utils/createRequiredContext";

export type WordSheetRequest = PronunciationRequest & {
  /** An author's own definition, which is shown before the dictionary's. */
  gloss?: string;
  /** Shown while the API has not answered, and so offline. */
  cachedIpa?: string;
};

type OpenWordSheet = (request: WordSheetRequest) => void;

/** `useWordSheet` returns a function that pauses playback and opens Word Sheet. */
export const [WordSheetContext, useWordSheet] =
  createRequiredContext<OpenWordSheet>("WordSheetContext");
