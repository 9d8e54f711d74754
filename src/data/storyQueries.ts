import { useQuery } from "@tanstack/react-query";

import type { TargetLanguage } from "@/domain/languages";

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

export function useStoryQuery(storyId: string) {
  const api = useApiClient();
  return useQuery({
    queryKey: ["story", storyId],
    queryFn: ({ signal }) => api.get(`/stories/${encodeURIComponent(storyId)}`, zStory, { signal }),
    // A refetch could replace the video during playback, or the questions during the quiz.
    staleTime: "static",
  });
}
