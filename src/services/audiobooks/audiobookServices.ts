import { createApiClient } from "@/data/apiClient";
import { CACHE_LIMIT_BYTES } from "@/domain/chapterCache";
import { ChapterProgressStore } from "@/storage/chapterProgressStore";
import type { Database } from "@/storage/database";

import type { Services } from "../services";
import { ChapterCache } from "./chapterCache";
import { ChapterPrefetcher } from "./chapterPrefetcher";
import { ChapterSession } from "./chapterSession";

export type AudiobookServices = {
  cache: ChapterCache;
  progress: ChapterProgressStore;
  session: ChapterSession;
  /** Loads the stored state and follows the network. Returns the function that stops it all. */
  start(): () => void;
};

export function createAudiobookServices(
  { apiUrl, chapterFileStore, clock, httpAdapter, networkStatus, playback }: Services,
  database: Database,
  limitBytes = CACHE_LIMIT_BYTES,
): AudiobookServices {
  const api = createApiClient(apiUrl, httpAdapter);
  const cache = new ChapterCache({ api, clock, database, fileStore: chapterFileStore, limitBytes });
  const progress = new ChapterProgressStore(database);
  const prefetcher = new ChapterPrefetcher(cache, networkStatus);
  const player = playback.createPlayer();
  const session = new ChapterSession({ cache, clock, player, prefetcher, progress });

  function start(): () => void {
    void cache.load();
    progress.load().catch(console.warn);
    const stopPrefetcher = prefetcher.start();
    return () => {
      stopPrefetcher();
      session.close();
    };
  }

  return { cache, progress, session, start };
}
