import { createTestDatabase } from "@/testing/sqlJsConnection";

import {
  addRecentSearch,
  listRecentSearches,
  MAX_RECENT_SEARCH_COUNT,
} from "../recentSearchRepository";

async function listTermsAfterSearching(terms: string[]) {
  const database = await createTestDatabase();
  for (const term of terms) {
    await addRecentSearch(database, { term, lang: "en", accent: "all" });
  }
  return (await listRecentSearches(database, "en")).map(({ term }) => term);
}

it("moves a repeated search to the top", async () => {
  expect(await listTermsAfterSearching(["water", "hello", "Water"])).toEqual(["Water", "hello"]);
});

it("drops the oldest search past the limit", async () => {
  const terms = Array.from({ length: MAX_RECENT_SEARCH_COUNT + 1 }, (_, index) => `term ${index}`);

  expect(await listTermsAfterSearching(terms)).toEqual(terms.slice(1).reverse());
});
