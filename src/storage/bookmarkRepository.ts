import type { TargetLanguage } from "@/domain/languages";
import { createTermKey } from "@/domain/termKey";

import type { Database } from "./database";

export type Bookmark = {
  id: string;
  word: string;
  lang: TargetLanguage;
  /** `null` when the word was bookmarked before its pronunciation had loaded. */
  ipa: string | null;
  createdAtMs: number;
};

const SELECT_BOOKMARKS = "SELECT id, word, lang, ipa, created_at_ms AS createdAtMs FROM bookmarks";

/** Newest first. */
export function listBookmarks(
  database: Database,
  lang: TargetLanguage,
  limit: number,
): Promise<Bookmark[]> {
  return database.readRows(
    `${SELECT_BOOKMARKS} WHERE lang = ? ORDER BY created_at_ms DESC, rowid DESC LIMIT ?`,
    [lang, limit],
  );
}

export function sampleBookmarks(
  database: Database,
  lang: TargetLanguage,
  sampleSize: number,
): Promise<Bookmark[]> {
  return database.readRows(`${SELECT_BOOKMARKS} WHERE lang = ? ORDER BY random() LIMIT ?`, [
    lang,
    sampleSize,
  ]);
}

export async function countBookmarks(database: Database, lang: TargetLanguage): Promise<number> {
  const row = await database.readFirstRow<{ rowCount: number }>(
    "SELECT count(*) AS rowCount FROM bookmarks WHERE lang = ?",
    [lang],
  );
  return row?.rowCount ?? 0;
}

export function findBookmark(
  database: Database,
  word: string,
  lang: TargetLanguage,
): Promise<Bookmark | null> {
  return database.readFirstRow(`${SELECT_BOOKMARKS} WHERE lang = ? AND word_key = ?`, [
    lang,
    createTermKey(word),
  ]);
}

/** Does nothing when the word is already bookmarked in that language. */
export function addBookmark(database: Database, bookmark: Bookmark): Promise<void> {
  const { id, word, lang, ipa, createdAtMs } = bookmark;
  return database.runStatement(
    `INSERT INTO bookmarks (id, word, word_key, lang, ipa, created_at_ms)
     VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [id, word, createTermKey(word), lang, ipa, createdAtMs],
  );
}

export function setBookmarkIpa(database: Database, bookmarkId: string, ipa: string): Promise<void> {
  return database.runStatement("UPDATE bookmarks SET ipa = ? WHERE id = ?", [ipa, bookmarkId]);
}

export function removeBookmark(database: Database, bookmarkId: string): Promise<void> {
  return database.runStatement("DELETE FROM bookmarks WHERE id = ?", [bookmarkId]);
}
