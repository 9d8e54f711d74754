import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import type { CommonWords } from "@/data/generated";
import { commonWordsSchema, fetchCommonWords } from "@/data/termQueries";
import { useApiClient } from "@/data/useApiClient";
import type { TargetLanguage } from "@/domain/languages";
import { useServices } from "@/services/ServicesContext";
import { readJsonValue, writeJsonValue } from "@/storage/jsonValues";

/**
 * Returns a function that resolves to the word list of `lang`, which is downloaded once and then
 * read from the phone. With `shouldPrefetch`, loading starts on mount.
 */
export function useCommonWords(
  lang: TargetLanguage,
  shouldPrefetch: boolean,
): () => Promise<CommonWords> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { keyValueStore } = useServices();
  const storageKey = `commonWords.${lang}`;

  async function readOrDownloadWords(): Promise<CommonWords> {
    const storedWords = await readJsonValue(keyValueStore, storageKey, commonWordsSchema);
    if (storedWords) return storedWords;
    const downloadedWords = await fetchCommonWords(api, lang);
    // A full disk costs another download, not this rehearsal.
    await writeJsonValue(keyValueStore, storageKey, downloadedWords).catch(console.warn);
    return downloadedWords;
  }

  const query = { queryKey: [storageKey], queryFn: readOrDownloadWords };
  const prefetchWords = useEffectEvent(() => void queryClient.prefetchQuery(query));
  useEffect(() => {
    if (shouldPrefetch) prefetchWords();
  }, [shouldPrefetch, lang]);

  return () => queryClient.fetchQuery(query);
}
