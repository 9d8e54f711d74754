import {
  infiniteQueryOptions,
  type QueryClient,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import type { Accent, TargetLanguage } from "@/domain/languages";

import type { ApiClient } from "./apiClient";
import type { Hit } from "./generated";
import { zClip, zCompletions, zSearchPage } from "./generated/zod.gen";
import { useApiClient } from "./useApiClient";

export type SearchRequest = { term: string; lang: TargetLanguage; accent?: Accent };

/** Results that no screen shows are dropped soon, because they are never refetched. */
const SEARCH_GC_TIME_MS = 10_000;
/** Long enough that a screen does not repeat the request that was sent just before it opened. */
const EMPTY_SEARCH_STALE_TIME_MS = 5000;

export function createSearchOptions(api: ApiClient, { term, lang, accent }: SearchRequest) {
  return infiniteQueryOptions({
    queryKey: ["search", lang, accent, term],
    queryFn: ({ pageParam, signal }) =>
      api.get("/search", zSearchPage, {
        params: { q: term, lang, accent, page: pageParam },
        signal,
      }),
    initialPageParam: 1,
    getNextPageParam: (page, _, pageNumber) => (page.next === null ? null : pageNumber + 1),
    // A refetch could reorder the hits under the playing clip, so only an empty result is refreshed.
    staleTime: (query) =>
      query.state.data?.pages[0]?.count ? "static" : EMPTY_SEARCH_STALE_TIME_MS,
    gcTime: SEARCH_GC_TIME_MS,
  });
}

export function useSearchQuery(request: SearchRequest) {
  return useInfiniteQuery(createSearchOptions(useApiClient(), request));
}

function getClipQueryKey(clipId: string | undefined) {
  return ["clip", clipId];
}

/** The query is disabled while `clipId` is `undefined`. */
function createClipOptions(api: ApiClient, clipId: string | undefined) {
  return queryOptions({
    queryKey: getClipQueryKey(clipId),
    queryFn:
      clipId === undefined
        ? skipToken
        : ({ signal }) => api.get(`/clips/${encodeURIComponent(clipId)}`, zClip, { signal }),
  });
}

export function useClipQuery(clipId: string | undefined) {
  return useQuery(createClipOptions(useApiClient(), clipId));
}

/** Caches the clips that another response contains, so that a queue of them needs no request. */
export function cacheHitClips(queryClient: QueryClient, hits: Hit[]): void {
  for (const { clip } of hits) queryClient.setQueryData(getClipQueryKey(clip.id), clip);
}

/** Words that have clips and start with `term`. The previous result stays until the next arrives. */
export function useCompletionsQuery({ term, lang, accent }: SearchRequest) {
  const api = useApiClient();
  return useQuery({
    queryKey: ["completions", lang, accent, term],
    queryFn: ({ signal }) =>
      api.get("/completions", zCompletions, { params: { q: term, lang, accent }, signal }),
    placeholderData: (previous) => previous,
  });
}
