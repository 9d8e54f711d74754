import type { Hit } from "@/data/generated";
import type { Accent, TargetLanguage } from "@/domain/languages";
import type { SqlConnection } from "@/services/sqlConnection";

import { createId } from "./createId";
import type { Database } from "./database";
import { countRows, deleteRow, moveRow, type OrderedList } from "./positions";

/** A term in a clip, with what its row needs to be drawn offline. */
export type PlaylistClip = {
  clipId: string;
  term: string;
  lang: TargetLanguage;
  accent: Accent | "none";
  thumbnailUrl: string | null;
  startMs: number;
  endMs: number;
};

export type PlaylistItem = PlaylistClip & { id: string; playlistId: string; position: number };

export function createPlaylistClip(term: string, hit: Hit): PlaylistClip {
  const { clipId, startMs, endMs } = hit;
  const { lang, accent, thumbnailUrl } = hit.clip;
  return { clipId, term, lang, accent, thumbnailUrl, startMs, endMs };
}

function getItemList(playlistId: string): OrderedList {
  return { table: "playlist_items", playlistId };
}

export function listPlaylistItems(database: Database, playlistId: string): Promise<PlaylistItem[]> {
  return database.readRows(
    `SELECT id, playlist_id AS playlistId, clip_id AS clipId, term, lang, accent,
       thumbnail_url AS thumbnailUrl, start_ms AS startMs, end_ms AS endMs, position
     FROM playlist_items WHERE playlist_id = ? ORDER BY position`,
    [playlistId],
  );
}

/** Skips a clip that the playlist already holds at the same times. */
async function appendPlaylistItem(
  transaction: SqlConnection,
  playlistId: string,
  itemId: string,
  clip: PlaylistClip,
): Promise<void> {
  const { clipId, term, lang, accent, thumbnailUrl, startMs, endMs } = clip;
  const position = await countRows(transaction, getItemList(playlistId));
  await transaction.runAsync(
    `INSERT INTO playlist_items
       (id, playlist_id, clip_id, term, lang, accent, thumbnail_url, start_ms, end_ms, position)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [itemId, playlistId, clipId, term, lang, accent, thumbnailUrl, startMs, endMs, position],
  );
}

export async function appendPlaylistItems(
  transaction: SqlConnection,
  playlistId: string,
  clips: PlaylistClip[],
): Promise<void> {
  for (const clip of clips) {
    await appendPlaylistItem(transaction, playlistId, createId(), clip);
  }
}

export function addPlaylistItems(
  database: Database,
  playlistId: string,
  clips: PlaylistClip[],
): Promise<void> {
  return database.runTransaction((transaction) =>
    appendPlaylistItems(transaction, playlistId, clips),
  );
}

export function movePlaylistItem(
  database: Database,
  item: PlaylistItem,
  toIndex: number,
): Promise<void> {
  return database.runTransaction((transaction) =>
    moveRow(transaction, getItemList(item.playlistId), item.id, toIndex),
  );
}

export function removePlaylistItem(database: Database, item: PlaylistItem): Promise<void> {
  return database.runTransaction((transaction) =>
    deleteRow(transaction, getItemList(item.playlistId), item.id),
  );
}

/** Puts a removed item back at the position that it had. */
export function restorePlaylistItem(database: Database, item: PlaylistItem): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await appendPlaylistItem(transaction, item.playlistId, item.id, item);
    await moveRow(transaction, getItemList(item.playlistId), item.id, item.position);
  });
}
