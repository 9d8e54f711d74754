import type { InfiniteData } from "@tanstack/react-query";

import { useSearchQuery, type SearchRequest } from "@/data/clipQueries";
import type { AccentCount, Hit, SearchPage } from "@/data/generated";

import type { HitList } from "./useHitSequence";

type HitListQuery = {
  /** `undefined` until the first page has loaded. */
  list: HitList | undefined;
  /** The accents that have hits when the requested one has none. */
  otherAccents: AccentCount[];
  isError: boolean;
  retry: () => void;
};

export function useHitList(request: SearchRequest): HitListQuery {
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useSearchQuery(request);
  const firstPage = data?.pages[0];

  return {
    list: firstPage && {
      hits: collectHits(data),
      totalCount: firstPage.count,
      isCountCapped: firstPage.isCountCapped,
      hasNextPage,
      loadNextPage: async () =>
        collectHits((await fetchNextPage({ cancelRefetch: false })).data).length,
    },
    otherAccents: firstPage?.otherAccents ?? [],
    isError: isError && !isFetching,
    retry: () => void refetch(),
  };
}

/** An import between two page requests shifts the pages, so a clip can arrive twice. */
function collectHits(data: InfiniteData<SearchPage> | undefined): Hit[] {
  const hitsByClipId = new Map<string, Hit>();
  for (const hit of data?.pages.flatMap((page) => page.results) ?? []) {
    if (!hitsByClipId.has(hit.clipId)) hitsByClipId.set(hit.clipId, hit);
  }
  return [...hitsByClipId.values()];
}
