import { buildBookmark } from "@/testing/savedFactories";
import { createTestDatabase } from "@/testing/sqlJsConnection";

import { addBookmark, listBookmarks } from "../bookmarkRepository";

async function listWordsAfterAdding(words: string[]) {
  const database = await createTestDatabase();
  for (const word of words) {
    await addBookmark(database, buildBookmark(word));
  }
  return (await listBookmarks(database, "en", 10)).map(({ word }) => word);
}

it("treats words that differ in case as one bookmark", async () => {
  expect(await listWordsAfterAdding(["Water", "water"])).toEqual(["Water"]);
});

it("keeps words that differ in a diacritic apart", async () => {
  expect(await listWordsAfterAdding(["resume", "résumé"])).toEqual(["résumé", "resume"]);
});

it("stores SQL syntax as text", async () => {
  expect(await listWordsAfterAdding(["'); DROP TABLE bookmarks; --"])).toEqual([
    "'); DROP TABLE bookmarks; --",
  ]);
});
