import { useQuery } from "@tanstack/react-query";

import type { Accent, TargetLanguage } from "@/domain/languages";

import { cacheHitClips } from "./clipQueries";
import { zGuide, zListGuidesResponse } from "./generated/zod.gen";
import { useApiClient } from "./useApiClient";

export function useGuides(lang: TargetLanguage) {
  const api = useApiClient();
  return useQuery({
    queryKey: ["guides", lang],
    queryFn: ({ signal }) => api.get("/guides", zListGuidesResponse, { params: { lang }, signal }),
  });
}

/** `accent` puts its pronunciations and clips first. The API ignores it outside English. */
export function useGuide(guideId: string, accent?: Accent) {
  const api = useApiClient();
  return useQuery({
    queryKey: ["guide", guideId, accent],
    async queryFn({ client, signal }) {
      const path = `/guides/${encodeURIComponent(guideId)}`;
      const guide = await api.get(path, zGuide, { params: { accent }, signal });
      cacheHitClips(
        client,
        guide.entries.flatMap(({ hits }) => hits),
      );
      return guide;
    },
  });
}
