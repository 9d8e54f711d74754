import type { Audiobook } from "@/data/generated";
import { zListAudiobooksResponse } from "@/data/generated/zod.gen";

import type { Database } from "./database";

/** Returns `null` if no list was saved, or if an older version saved it in another format. */
export async function readLibrarySnapshot(database: Database): Promise<Audiobook[] | null> {
  const row = await database.readFirstRow<{ booksJson: string }>(
    "SELECT books_json AS booksJson FROM library_snapshot",
  );
  return row && (zListAudiobooksResponse.safeParse(JSON.parse(row.booksJson)).data ?? null);
}

export function writeLibrarySnapshot(database: Database, books: Audiobook[]): Promise<void> {
  return database.runStatement("INSERT OR REPLACE INTO library_snapshot VALUES (1, ?)", [
    JSON.stringify(books),
  ]);
}
