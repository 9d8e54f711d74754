export const BYTES_PER_MEGABYTE = 1_000_000;
export const CACHE_LIMIT_BYTES = 500 * BYTES_PER_MEGABYTE;
export const PREFETCH_CHAPTER_COUNT = 2;

export type CacheState = "none" | "downloading" | "cached" | "failed";

/** A chapter without an entry is in the state `none`. */
export type CacheEntry = {
  chapterId: string;
  state: Exclude<CacheState, "none">;
  /** The name of its files, without a directory or an extension. Unique to one download. */
  fileStem: string;
  /** Its audio and text together. */
  bytes: number;
  /** The time of the download, for a chapter that has not been played since. */
  lastPlayedAtMs: number;
};

export function sumCachedBytes(entries: readonly CacheEntry[]): number {
  return entries.reduce((sum, { state, bytes }) => sum + (state === "cached" ? bytes : 0), 0);
}

/**
 * Returns the cached entries to remove, least recently played first, so that `requiredBytes` more
 * fit in `limitBytes`. Returns `null` if they cannot fit without removing one of `protectedIds`.
 */
export function selectEvictions(
  entries: readonly CacheEntry[],
  requiredBytes: number,
  limitBytes: number,
  protectedIds: readonly string[],
): CacheEntry[] | null {
  const candidates = entries
    .filter(({ state, chapterId }) => state === "cached" && !protectedIds.includes(chapterId))
    .sort((first, second) => first.lastPlayedAtMs - second.lastPlayedAtMs);
  let excessBytes = sumCachedBytes(entries) + requiredBytes - limitBytes;
  const evictions: CacheEntry[] = [];
  for (const entry of candidates) {
    if (excessBytes <= 0) break;
    evictions.push(entry);
    excessBytes -= entry.bytes;
  }
  return excessBytes <= 0 ? evictions : null;
}
