import { normalizePlaylistName } from "@/domain/playlistName";

import type { Database } from "./database";
import { appendPlaylistItems, type PlaylistClip } from "./playlistItemRepository";
import { countRows, deleteRow, moveRow, type OrderedList } from "./positions";

export type Playlist = {
  id: string;
  name: string;
  isLooping: boolean;
  itemCount: number;
  /** The first item's thumbnail. */
  thumbnailUrl: string | null;
};

export type NewPlaylist = { id: string; name: string; createdAtMs: number; clips: PlaylistClip[] };

const PLAYLISTS: OrderedList = { table: "playlists" };

export async function listPlaylists(database: Database): Promise<Playlist[]> {
  const rows = await database.readRows<Omit<Playlist, "isLooping"> & { isLooping: number }>(
    `SELECT id, name, is_looping AS isLooping,
       (SELECT count(*) FROM playlist_items WHERE playlist_id = playlists.id) AS itemCount,
       (SELECT thumbnail_url FROM playlist_items
        WHERE playlist_id = playlists.id AND position = 0) AS thumbnailUrl
     FROM playlists ORDER BY position`,
  );
  return rows.map((row) => ({ ...row, isLooping: row.isLooping === 1 }));
}

/** Idempotent for one `id`, so a repeated submit creates one playlist. */
export function createPlaylist(database: Database, playlist: NewPlaylist): Promise<void> {
  const { id, name, createdAtMs, clips } = playlist;
  return database.runTransaction(async (transaction) => {
    await transaction.runAsync(
      `INSERT INTO playlists (id, name, position, created_at_ms) VALUES (?, ?, ?, ?)
       ON CONFLICT DO NOTHING`,
      [id, normalizePlaylistName(name), await countRows(transaction, PLAYLISTS), createdAtMs],
    );
    await appendPlaylistItems(transaction, id, clips);
  });
}

export function renamePlaylist(
  database: Database,
  playlistId: string,
  name: string,
): Promise<void> {
  return database.runStatement("UPDATE playlists SET name = ? WHERE id = ?", [
    normalizePlaylistName(name),
    playlistId,
  ]);
}

export function setPlaylistLooping(
  database: Database,
  playlistId: string,
  isLooping: boolean,
): Promise<void> {
  return database.runStatement("UPDATE playlists SET is_looping = ? WHERE id = ?", [
    Number(isLooping),
    playlistId,
  ]);
}

export function movePlaylist(
  database: Database,
  playlistId: string,
  toIndex: number,
): Promise<void> {
  return database.runTransaction((transaction) =>
    moveRow(transaction, PLAYLISTS, playlistId, toIndex),
  );
}

export function deletePlaylist(database: Database, playlistId: string): Promise<void> {
  return database.runTransaction((transaction) => deleteRow(transaction, PLAYLISTS, playlistId));
}
