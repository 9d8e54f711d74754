import { createStore } from "zustand/vanilla";

import type { CacheEntry } from "@/domain/chapterCache";
import {
  deleteCacheEntry,
  readCacheEntries,
  writeCacheEntry,
} from "@/storage/chapterCacheRepository";
import type { Database } from "@/storage/database";

import type { ChapterFiles } from "./chapterFiles";

export type CacheEntries = Partial<Record<string, CacheEntry>>;

export function listCacheEntries(entries: CacheEntries): CacheEntry[] {
  return Object.values(entries).filter((entry) => entry !== undefined);
}

/**
 * The cache's entries. A change takes effect in memory at once, so none can interleave. A row
 * write that fails, as on a full disk, is only logged: `reconcile` repairs it on the next launch.
 */
export class CacheIndex {
  readonly store = createStore<CacheEntries>(() => ({}));

  constructor(
    private readonly database: Database,
    private readonly files: ChapterFiles,
  ) {}

  /** Loads the rows, and drops each row without its files and each file without its row. */
  async reconcile(): Promise<void> {
    const cachedStems: string[] = [];
    for (const entry of await readCacheEntries(this.database)) {
      if (entry.state !== "cached") {
        // A download that was running when the app was killed has failed.
        await this.saveEntry({ ...entry, state: "failed" });
      } else if (await this.files.isIntact(entry)) {
        this.store.setState({ [entry.chapterId]: entry });
        cachedStems.push(entry.fileStem);
      } else {
        await this.removeEntry(entry);
      }
    }
    await this.files.deleteAllExcept(cachedStems);
  }

  getEntry(chapterId: string): CacheEntry | undefined {
    return this.store.getState()[chapterId];
  }

  listEntries(): CacheEntry[] {
    return listCacheEntries(this.store.getState());
  }

  async saveEntry(entry: CacheEntry): Promise<void> {
    this.store.setState({ [entry.chapterId]: entry });
    await writeCacheEntry(this.database, entry).catch(console.warn);
  }

  async removeEntry({ chapterId, fileStem }: CacheEntry): Promise<void> {
    this.store.setState({ [chapterId]: undefined });
    await Promise.all([
      this.files.deleteChapter(fileStem),
      deleteCacheEntry(this.database, chapterId).catch(console.warn),
    ]);
  }

  async failEntry(entry: CacheEntry): Promise<void> {
    await Promise.all([
      this.files.deleteChapter(entry.fileStem),
      this.saveEntry({ ...entry, state: "failed" }),
    ]);
  }
}
