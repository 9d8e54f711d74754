import { selectEvictions, type CacheEntry } from "../chapterCache";

function createEntry(chapterId: string, lastPlayedAtMs: number): CacheEntry {
  return { chapterId, lastPlayedAtMs, state: "cached", fileStem: chapterId, bytes: 100 };
}

const ENTRIES = [createEntry("newest", 3), createEntry("oldest", 1), createEntry("middle", 2)];
const LIMIT_BYTES = 400;

function selectIds(requiredBytes: number, protectedIds: string[] = [], entries = ENTRIES) {
  const evictions = selectEvictions(entries, requiredBytes, LIMIT_BYTES, protectedIds);
  return evictions && evictions.map(({ chapterId }) => chapterId);
}

test.each([
  [100, []],
  [101, ["oldest"]],
  [300, ["oldest", "middle"]],
  [400, ["oldest", "middle", "newest"]],
  [401, null],
])("%i more bytes evict %j", (requiredBytes, expectedIds) => {
  expect(selectIds(requiredBytes)).toEqual(expectedIds);
});

test("a protected chapter is skipped", () => {
  expect(selectIds(200, ["oldest"])).toEqual(["middle"]);
});

test("nothing is evicted if only a protected chapter could make room", () => {
  expect(selectIds(400, ["newest"])).toBeNull();
});

test("a failed download takes no room", () => {
  const failedEntry = { ...createEntry("failed", 0), state: "failed" as const };
  expect(selectIds(100, [], [...ENTRIES, failedEntry])).toEqual([]);
});
