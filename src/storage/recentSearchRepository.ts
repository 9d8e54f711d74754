import type { AccentFilter, TargetLanguage } from "@/domain/languages";
import { createTermKey } from "@/domain/termKey";

import type { Database } from "./database";

export const MAX_RECENT_SEARCH_COUNT = 8;

export type RecentSearch = { term: string; lang: TargetLanguage; accent: AccentFilter };

export function listRecentSearches(
  database: Database,
  lang: TargetLanguage,
): Promise<RecentSearch[]> {
  return database.readRows(
    "SELECT term, lang, accent FROM recent_searches WHERE lang = ? ORDER BY id DESC",
    [lang],
  );
}

export function addRecentSearch(
  database: Database,
  { term, lang, accent }: RecentSearch,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runAsync(
      "INSERT OR REPLACE INTO recent_searches (term, term_key, lang, accent) VALUES (?, ?, ?, ?)",
      [term, createTermKey(term), lang, accent],
    );
    await transaction.runAsync(
      `DELETE FROM recent_searches WHERE id IN
         (SELECT id FROM recent_searches WHERE lang = ? ORDER BY id DESC LIMIT -1 OFFSET ?)`,
      [lang, MAX_RECENT_SEARCH_COUNT],
    );
  });
}

export function clearRecentSearches(database: Database, lang: TargetLanguage): Promise<void> {
  return database.runStatement("DELETE FROM recent_searches WHERE lang = ?", [lang]);
}
