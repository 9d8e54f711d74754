import type { ChapterSummary } from "@/data/generated";

import type { NetworkStatus } from "../networkStatus";
import type { ChapterCache } from "./chapterCache";

/** Downloads the upcoming chapters on Wi-Fi, and cancels those downloads when Wi-Fi is lost. */
export class ChapterPrefetcher {
  private upcomingChapters: ChapterSummary[] = [];
  private wasOnWifi = false;

  constructor(
    private readonly cache: ChapterCache,
    private readonly networkStatus: NetworkStatus,
  ) {}

  /** Follows connection changes until the returned function is called. */
  start(): () => void {
    return this.networkStatus.subscribe(() => void this.handleNetworkChange());
  }

  setUpcomingChapters(chapters: ChapterSummary[]): void {
    this.upcomingChapters = chapters;
    void this.updateDownloads();
  }

  /** Cancels the prefetch of every other chapter, and starts none. */
  retainChapters(chapters: ChapterSummary[]): void {
    const retainedIds = chapters.map(({ id }) => id);
    this.upcomingChapters = this.upcomingChapters.filter(({ id }) => retainedIds.includes(id));
    void this.cache.cancelPrefetches(retainedIds);
  }

  private isOnWifi(): Promise<boolean> {
    return this.networkStatus.isOnWifi().catch(() => false);
  }

  /** Android also reports each change in signal strength, which must not restore a removed chapter. */
  private async handleNetworkChange(): Promise<void> {
    if ((await this.isOnWifi()) !== this.wasOnWifi) await this.updateDownloads();
  }

  private async updateDownloads(): Promise<void> {
    this.wasOnWifi = await this.isOnWifi();
    const chapters = this.wasOnWifi ? this.upcomingChapters : [];
    await Promise.all([
      this.cache.cancelPrefetches(chapters.map(({ id }) => id)),
      ...chapters.map((chapter) => this.cache.download(chapter, { reason: "prefetch" })),
    ]);
  }
}
