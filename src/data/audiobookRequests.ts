import type { ApiClient } from "./apiClient";
import type { Audiobook, Chapter } from "./generated";
import { zChapter, zListAudiobooksResponse } from "./generated/zod.gen";

export function fetchAudiobooks(api: ApiClient, signal?: AbortSignal): Promise<Audiobook[]> {
  return api.get("/audiobooks", zListAudiobooksResponse, { signal });
}

export function fetchChapter(
  api: ApiClient,
  chapterId: string,
  signal?: AbortSignal,
): Promise<Chapter> {
  return api.get(`/chapters/${encodeURIComponent(chapterId)}`, zChapter, { signal });
}
