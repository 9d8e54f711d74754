import PQueue from "p-queue";
import { createStore } from "zustand/vanilla";

import type { ApiClient } from "@/data/apiClient";
import { fetchChapter } from "@/data/audiobookRequests";
import type { Chapter, ChapterSummary } from "@/data/generated";
import { selectEvictions, type CacheEntry, type CacheState } from "@/domain/chapterCache";
import { createId } from "@/storage/createId";
import type { Database } from "@/storage/database";

import type { Clock } from "../clock";
import { CacheIndex } from "./cacheIndex";
import { ChapterFiles } from "./chapterFiles";
import type { ChapterFileStore } from "./chapterFileStore";

type Dependencies = {
  api: ApiClient;
  clock: Clock;
  database: Database;
  fileStore: ChapterFileStore;
  limitBytes: number;
};

/** `localAudioUri` is `null` unless the chapter is cached. */
export type ChapterContent = { chapter: Chapter; localAudioUri: string | null };

type DownloadRequest =
  { reason: "playback"; chapter: Chapter } | { reason: "user" | "prefetch"; chapter?: undefined };

type Download = { request: DownloadRequest; controller: AbortController };

/** Moves chapters from `none` through `downloading` to `cached` or `failed`. */
export class ChapterCache {
  readonly index: CacheIndex;
  /** The whole percentage of each running download. */
  readonly percentStore = createStore<Partial<Record<string, number>>>(() => ({}));
  private readonly files: ChapterFiles;
  private readonly downloads = new Map<string, Download>();
  private readonly downloadQueue = new PQueue({ concurrency: 1 });
  private reconciliation: Promise<void> | null = null;
  private playingId: string | null = null;
  private upcomingIds: string[] = [];

  constructor(private readonly dependencies: Dependencies) {
    this.files = new ChapterFiles(dependencies.fileStore);
    this.index = new CacheIndex(dependencies.database, this.files);
  }

  /** Reconciles rows and files, once. If that fails, chapters still stream. */
  load(): Promise<void> {
    return (this.reconciliation ??= this.index.reconcile().catch(console.warn));
  }

  getState(chapterId: string): CacheState {
    return this.index.getEntry(chapterId)?.state ?? "none";
  }

  /** Reads the cached chapter, or else requests it. A damaged one stops being `cached`. */
  async loadChapter(chapterId: string): Promise<ChapterContent> {
    await this.load();
    const entry = this.index.getEntry(chapterId);
    if (entry?.state === "cached") {
      const content = await this.readContent(entry).catch(() => null);
      if (content) return content;
      await this.markUnplayable(chapterId);
    }
    return { chapter: await fetchChapter(this.dependencies.api, chapterId), localAudioUri: null };
  }

  async getLocalAudioUri(chapterId: string): Promise<string | null> {
    const entry = this.index.getEntry(chapterId);
    return entry?.state === "cached" ? this.files.getAudioUri(entry.fileStem) : null;
  }

  /** Eviction never removes `playingId`, and a prefetch never removes one of `upcomingIds`. */
  setPlayingChapter(playingId: string | null, upcomingIds: string[] = []): void {
    this.playingId = playingId;
    this.upcomingIds = upcomingIds;
    const entry = playingId === null ? undefined : this.index.getEntry(playingId);
    const lastPlayedAtMs = this.dependencies.clock.getNowMs();
    if (entry) void this.index.saveEntry({ ...entry, lastPlayedAtMs });
  }

  /** Never rejects: the outcome is the chapter's state. Does nothing for a cached chapter. */
  async download(summary: ChapterSummary, request: DownloadRequest): Promise<void> {
    await this.load();
    const runningDownload = this.downloads.get(summary.id);
    if (runningDownload?.request.reason === "prefetch") runningDownload.request = request;
    if (runningDownload || this.getState(summary.id) === "cached") return;

    const download = { request, controller: new AbortController() };
    const entry: CacheEntry = {
      chapterId: summary.id,
      state: "downloading",
      fileStem: createId(),
      bytes: summary.audioBytes,
      lastPlayedAtMs: this.dependencies.clock.getNowMs(),
    };
    this.downloads.set(summary.id, download);
    this.percentStore.setState({ [summary.id]: 0 });
    void this.index.saveEntry(entry);
    const runDownload = () => this.runDownload(entry, download);
    await (request.reason === "playback" ? runDownload() : this.downloadQueue.add(runDownload));
  }

  async cancelPrefetches(keptIds: string[]): Promise<void> {
    const cancelledIds = [...this.downloads]
      .filter(([id, { request }]) => request.reason === "prefetch" && !keptIds.includes(id))
      .map(([id]) => id);
    await Promise.all(cancelledIds.map((id) => this.remove(id)));
  }

  /** Cancels the chapter's download or deletes its files. Its state becomes `none`. */
  async remove(chapterId: string): Promise<void> {
    this.downloads.get(chapterId)?.controller.abort();
    this.downloads.delete(chapterId);
    const entry = this.index.getEntry(chapterId);
    if (entry) await this.index.removeEntry(entry);
  }

  async clear(keptId: string | null = null): Promise<void> {
    await this.load();
    const entries = this.index.listEntries().filter(({ chapterId }) => chapterId !== keptId);
    await Promise.all(entries.map(({ chapterId }) => this.remove(chapterId)));
  }

  async markUnplayable(chapterId: string): Promise<void> {
    const entry = this.index.getEntry(chapterId);
    if (entry?.state === "cached") await this.index.failEntry(entry);
  }

  private async readContent(entry: CacheEntry): Promise<ChapterContent | null> {
    if (!(await this.files.isIntact(entry))) return null;
    const chapter = await this.files.readChapter(entry.fileStem);
    return { chapter, localAudioUri: await this.files.getAudioUri(entry.fileStem) };
  }

  private async runDownload(entry: CacheEntry, download: Download): Promise<void> {
    const { signal } = download.controller;
    const bytes = await this.saveFiles(entry, download).catch(() => null);
    if (signal.aborted) return this.files.deleteChapter(entry.fileStem);

    this.downloads.delete(entry.chapterId);
    // Eviction comes last, so that a failed download costs no cached chapter.
    const evictions = bytes === null ? null : this.planEvictions(bytes, download.request);
    if (bytes === null || evictions === null) return this.index.failEntry(entry);
    const { lastPlayedAtMs } = this.index.getEntry(entry.chapterId) ?? entry;
    await Promise.all([
      ...evictions.map((eviction) => this.index.removeEntry(eviction)),
      this.index.saveEntry({ ...entry, state: "cached", bytes, lastPlayedAtMs }),
    ]);
  }

  /** Returns the size of the saved files, or `null` if the download must not start. */
  private async saveFiles(entry: CacheEntry, download: Download): Promise<number | null> {
    const { request, controller } = download;
    const { signal } = controller;
    if (signal.aborted || this.planEvictions(entry.bytes, request) === null) return null;
    const chapter =
      request.chapter ?? (await fetchChapter(this.dependencies.api, entry.chapterId, signal));
    return this.files.save(entry.fileStem, chapter, {
      signal,
      onProgress: (writtenBytes) => {
        const percent = Math.min(Math.floor((100 * writtenBytes) / chapter.audioBytes), 100);
        this.percentStore.setState({ [entry.chapterId]: percent });
      },
    });
  }

  private planEvictions(requiredBytes: number, { reason }: DownloadRequest): CacheEntry[] | null {
    const protectedIds = [
      ...(this.playingId === null ? [] : [this.playingId]),
      ...(reason === "prefetch" ? this.upcomingIds : []),
    ];
    const { limitBytes } = this.dependencies;
    return selectEvictions(this.index.listEntries(), requiredBytes, limitBytes, protectedIds);
  }
}
