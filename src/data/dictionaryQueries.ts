import { useInfiniteQuery } from "@tanstack/react-query";

import type { TargetLanguage } from "@/domain/languages";

import { zDictionaryPage } from "./generated/zod.gen";
import { useApiClient } from "./useApiClient";

export function useDictionary(lang: TargetLanguage, letter: string) {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: ["dictionary", lang, letter],
    queryFn: ({ pageParam, signal }) =>
      api.get("/dictionary", zDictionaryPage, {
        params: { lang, letter, page: pageParam },
        signal,
      }),
    initialPageParam: 1,
    getNextPageParam: (lastPage, _pages, page) => (lastPage.next ? page + 1 : undefined),
  });
}
