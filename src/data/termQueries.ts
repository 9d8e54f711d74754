import type { Accent, TargetLanguage } from "@/domain/languages";

import type { ApiClient } from "./apiClient";
import type { CommonWords, TermSummary } from "./generated";
import { zCommonWords, zTermSummaries } from "./generated/zod.gen";

export type TermBatchRequest = { terms: string[]; lang: TargetLanguage; accent?: Accent };

/** Returns the IPA and best hit of each distinct term, with one request. */
export async function lookUpTerms(
  api: ApiClient,
  request: TermBatchRequest,
): Promise<TermSummary[]> {
  return (await api.post("/pronunciations", request, zTermSummaries)).results;
}

/** Rejects the empty list that a server returns until its lexicon has loaded. */
export const commonWordsSchema = zCommonWords.refine(({ words }) => words.length > 0, {
  message: "words is empty",
});

export function fetchCommonWords(api: ApiClient, lang: TargetLanguage): Promise<CommonWords> {
  return api.get("/common-words", commonWordsSchema, { params: { lang } });
}
