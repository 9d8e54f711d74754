import type { ChapterSummary } from "@/data/generated";

import type { NetworkStatus } from "../networkStatus";
import type { ChapterCache } from "./chapterCache";

/** Downloads the upcoming chapters on Wi-Fi, and cancels those downloads when Wi-Fi is lost. */
export class ChapterPrefetcher {
  private upcomingChapters: ChapterSummary[] = [];

  constructor(
    private readonly cache: ChapterCache,
    private readonly networkStatus: NetworkStatus,
  ) {}

  /** Follows connection changes until the returned function is called. */
  start(): () => void {
    return this.networkStatus.subscribe(() => void this.updateDownloads());
  }

  setUpcomingChapters(chapters: ChapterSummary[]): void {
    this.upcomingChapters = chapters;
    void this.updateDownloads();
  }

  private async updateDownloads(): Promise<void> {
    const isOnWifi = await this.networkStatus.isOnWifi().catch(() => false);
    const chapters = isOnWifi ? this.upcomingChapters : [];
    await Promise.all([
      this.cache.cancelPrefetches(chapters.map(({ id }) => id)),
      ...chapters.map((chapter) => this.cache.download(chapter, { reason: "prefetch" })),
    ]);
  }
}
