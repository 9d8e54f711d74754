import { useQueryClient } from "@tanstack/react-query";

import type { Accent, TargetLanguage } from "@/domain/languages";

import type { ApiClient } from "./apiClient";
import { cacheHitClips } from "./clipQueries";
import type { CommonWords, TermSummary } from "./generated";
import { zCommonWords, zTermSummaries } from "./generated/zod.gen";
import { useApiClient } from "./useApiClient";

type TermBatchRequest = { terms: string[]; lang: TargetLanguage; accent?: Accent };

/** Returns a function that gets the IPA and best hit of each distinct term, with one request. */
export function useTermLookup(): (request: TermBatchRequest) => Promise<TermSummary[]> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return async (request) => {
    const { results } = await api.post("/pronunciations", request, zTermSummaries);
    cacheHitClips(
      queryClient,
      results.flatMap(({ bestHit }) => bestHit ?? []),
    );
    return results;
  };
}

/** Rejects the empty list that a server returns until its lexicon has loaded. */
export const commonWordsSchema = zCommonWords.refine(({ words }) => words.length > 0, {
  message: "words is empty",
});

export function fetchCommonWords(api: ApiClient, lang: TargetLanguage): Promise<CommonWords> {
  return api.get("/common-words", commonWordsSchema, { params: { lang } });
}
