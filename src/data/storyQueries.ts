import { queryOptions, usePrefetchQuery, useQuery } from "@tanstack/react-query";

import type { TargetLanguage } from "@/domain/languages";

import type { ApiClient } from "./apiClient";
import { zListStoriesResponse, zStory } from "./generated/zod.gen";
import { useApiClient } from "./useApiClient";

/** Every level at once, so that the level filter needs no request. */
export function useStoriesQuery(lang: TargetLanguage) {
  const api = useApiClient();
  return useQuery({
    queryKey: ["stories", lang],
    queryFn: ({ signal }) =>
      api.get("/stories", zListStoriesResponse, { params: { lang }, signal }),
  });
}

function createStoryOptions(api: ApiClient, storyId: string) {
  return queryOptions({
    queryKey: ["story", storyId],
    queryFn: ({ signal }) => api.get(`/stories/${encodeURIComponent(storyId)}`, zStory, { signal }),
    // A refetch could replace the video during playback, or the questions during the quiz.
    staleTime: "static",
  });
}

export function useStoryQuery(storyId: string) {
  return useQuery(createStoryOptions(useApiClient(), storyId));
}

/** Opening the story then starts with the request for its video. */
export function usePrefetchStory(storyId: string): void {
  usePrefetchQuery(createStoryOptions(useApiClient(), storyId));
}
