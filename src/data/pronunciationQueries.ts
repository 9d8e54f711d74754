import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { Accent, TargetLanguage } from "@/domain/languages";

import { ApiError, type ApiClient } from "./apiClient";
import { zPronunciation, zSuggestions, zWordOfTheDay } from "./generated/zod.gen";
import { useApiClient } from "./useApiClient";

export type PronunciationRequest = {
  word: string;
  lang: TargetLanguage;
  accent?: Accent;
  /** The sentence that contains `word`. It orders the definitions and the variants. */
  context?: string;
  /** Selects a guide's name over an everyday word of the same spelling, such as Nice. */
  preferGuide?: boolean;
};

/** The API's limit, in code points. */
const MAX_CONTEXT_LENGTH = 1000;

function createPronunciationOptions(api: ApiClient, request: PronunciationRequest) {
  const { word, lang, accent, preferGuide } = request;
  const context = request.context && [...request.context].slice(0, MAX_CONTEXT_LENGTH).join("");
  const params = { accent, context, preferGuide };
  return {
    queryKey: ["pronunciation", lang, word, params],
    queryFn: ({ signal }: { signal: AbortSignal }) =>
      api.get(`/pronunciation/${lang}/${encodeURIComponent(word)}`, zPronunciation, {
        params,
        signal,
      }),
  };
}

export function usePronunciation(request: PronunciationRequest) {
  return useQuery(createPronunciationOptions(useApiClient(), request));
}

/** Keeps the previous result on screen while another accent of the same word loads. */
export function useSwitchablePronunciation(request: PronunciationRequest) {
  const options = createPronunciationOptions(useApiClient(), request);
  return useQuery({ ...options, placeholderData: keepPreviousData });
}

/** True if the API refused the word itself, such as emoji, so that a retry cannot succeed. */
export function isUnpronounceableError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 400;
}

/** Terms that have clips and resemble `term` in spelling or sound. */
export function useSuggestions(term: string, lang: TargetLanguage, accent?: Accent) {
  const api = useApiClient();
  const params = { q: term, lang, accent };
  return useQuery({
    queryKey: ["suggestions", params],
    queryFn: ({ signal }) => api.get("/suggestions", zSuggestions, { params, signal }),
    select: ({ results }) => results,
  });
}

export function useWordOfTheDay(date: string, lang: TargetLanguage, accent?: Accent) {
  const api = useApiClient();
  const params = { date, lang, accent };
  return useQuery({
    queryKey: ["wordOfTheDay", params],
    queryFn: ({ signal }) => api.get("/word-of-the-day", zWordOfTheDay, { params, signal }),
    select: ({ result }) => result,
  });
}
