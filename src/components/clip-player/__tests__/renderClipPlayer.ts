import type { Hit } from "@/data/generated";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { createClip, createHit, createSearchPage } from "@/testing/clipFactory";
import { FakeApi } from "@/testing/fakeApi";
import { advanceTime } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";

import { ClipPlayerScreen } from "../ClipPlayerScreen";

export const HITS = Array.from({ length: 8 }, (_, index) => createHit(createClip(`clip-${index}`)));
export const URLS = HITS.map((hit) => hit.clip.videoUrl);
const PAGE_SIZE = 4;

export function createSearchRoute(hits: Hit[]) {
  return ({ page }: Record<string, any>) => createSearchPage(hits, page, PAGE_SIZE);
}

export async function renderClipPlayer({
  api = new FakeApi({ "/search": createSearchRoute(HITS) }),
  failingUrls = [] as string[],
  isMetered = true,
  isPro = false,
} = {}) {
  const backend = new FakeMediaBackend();
  failingUrls.forEach((url) => backend.failingUrls.add(url));
  const result = await renderScreen(ClipPlayerScreen, {
    isPro,
    params: { term: "schedule", lang: "en", isMetered },
    services: { httpAdapter: api.adapter, playback: createPlaybackService(backend) },
  });
  await advanceTime(0);
  const getSearchCount = () => result.stores.usage.getState().getTodayUsage().searches;
  return { ...result, api, backend, getSearchCount };
}
