import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { fetchAudiobooks } from "@/data/audiobookRequests";
import type { Audiobook } from "@/data/generated";
import { useApiClient } from "@/data/useApiClient";
import type { ProgressByChapterId } from "@/domain/bookProgress";
import type { AudiobookServices } from "@/services/audiobooks/audiobookServices";
import type { ChapterContent } from "@/services/audiobooks/chapterCache";
import type { OpenChapter } from "@/services/audiobooks/chapterSession";
import { useAppStores } from "@/storage/appStores";
import { readLibrarySnapshot, writeLibrarySnapshot } from "@/storage/libraryRepository";
import { createRequiredContext } from "@/utils/createRequiredContext";

import { useLocalQuery } from "./useLocalData";

export const [AudiobookContext, useAudiobookServices] =
  createRequiredContext<AudiobookServices>("AudiobookContext");

type Library = {
  books: Audiobook[] | undefined;
  /** The last request failed. `books`, if any, is the list of an earlier one. */
  isOffline: boolean;
  isFetching: boolean;
  refetch: () => void;
};

/** Shows the list that was saved last until the API answers, so the library opens offline. */
export function useLibrary(): Library {
  const api = useApiClient();
  const { database } = useAppStores();
  const snapshot = useLocalQuery(["library"], readLibrarySnapshot);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ["audiobooks"],
    async queryFn({ signal }) {
      const books = await fetchAudiobooks(api, signal);
      writeLibrarySnapshot(database, books).catch(console.warn);
      return books;
    },
  });

  return {
    books: data ?? snapshot.data ?? undefined,
    isOffline: isError && !snapshot.isPending,
    isFetching,
    refetch: () => void refetch(),
  };
}

/**
 * Reads the cache, else the open chapter, else the network. The result is not kept, since its file
 * may be evicted.
 */
export function useChapterContent(chapterId: string): UseQueryResult<ChapterContent> {
  const { cache, session } = useAudiobookServices();
  return useQuery({
    queryKey: ["chapter", chapterId],
    queryFn: async () => {
      const chapter = session.store.getState().current?.chapter;
      const isStreaming = chapter?.id === chapterId && cache.getState(chapterId) !== "cached";
      return isStreaming ? { chapter, localAudioUri: null } : cache.loadChapter(chapterId);
    },
    staleTime: "static",
    gcTime: 0,
  });
}

export function useOpenChapter(): OpenChapter | null {
  return useStore(useAudiobookServices().session.store, (state) => state.current);
}

export function useListeningProgress(): ProgressByChapterId {
  return useStore(useAudiobookServices().progress.store);
}

export function useCachedChapterCount({ chapters }: Audiobook): number {
  return useStore(
    useAudiobookServices().cache.index.store,
    (entries) => chapters.filter(({ id }) => entries[id]?.state === "cached").length,
  );
}
