import type { CacheEntry } from "@/domain/chapterCache";

import type { Database } from "./database";

export function readCacheEntries(database: Database): Promise<CacheEntry[]> {
  return database.readRows<CacheEntry>(
    `SELECT chapter_id AS chapterId, state, file_stem AS fileStem, bytes,
       last_played_at_ms AS lastPlayedAtMs
     FROM chapter_cache`,
  );
}

export function writeCacheEntry(database: Database, entry: CacheEntry): Promise<void> {
  return database.runStatement("INSERT OR REPLACE INTO chapter_cache VALUES (?, ?, ?, ?, ?)", [
    entry.chapterId,
    entry.state,
    entry.fileStem,
    entry.bytes,
    entry.lastPlayedAtMs,
  ]);
}

export function deleteCacheEntry(database: Database, chapterId: string): Promise<void> {
  return database.runStatement("DELETE FROM chapter_cache WHERE chapter_id = ?", [chapterId]);
}
