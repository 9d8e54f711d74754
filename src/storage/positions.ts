import type { SqlConnection } from "@/services/sqlConnection";

/** A list of rows whose `position` column counts from 0 without gaps. */
export type OrderedList = {
  table: "playlists" | "playlist_items";
  /** Restricts `playlist_items` to one playlist. */
  playlistId?: string;
};

function buildFilter({ playlistId }: OrderedList): [sql: string, parameters: string[]] {
  return playlistId === undefined ? ["TRUE", []] : ["playlist_id = ?", [playlistId]];
}

export async function countRows(transaction: SqlConnection, list: OrderedList): Promise<number> {
  const [filter, parameters] = buildFilter(list);
  const row = await transaction.getFirstAsync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${list.table} WHERE ${filter}`,
    parameters,
  );
  return row?.rowCount ?? 0;
}

/** Moves a row to `toIndex`, clamped to the list. An unknown `rowId` changes nothing. */
export async function moveRow(
  transaction: SqlConnection,
  list: OrderedList,
  rowId: string,
  toIndex: number,
): Promise<void> {
  const [filter, parameters] = buildFilter(list);
  const row = await transaction.getFirstAsync<{ position: number }>(
    `SELECT position FROM ${list.table} WHERE id = ? AND ${filter}`,
    [rowId, ...parameters],
  );
  if (!row) {
    return;
  }
  const from = row.position;
  const to = Math.max(0, Math.min(toIndex, (await countRows(transaction, list)) - 1));
  await transaction.runAsync(
    `UPDATE ${list.table} SET position = CASE WHEN id = ? THEN ? ELSE position + ? END
     WHERE position BETWEEN ? AND ? AND ${filter}`,
    [rowId, to, Math.sign(from - to), Math.min(from, to), Math.max(from, to), ...parameters],
  );
}

export async function deleteRow(
  transaction: SqlConnection,
  list: OrderedList,
  rowId: string,
): Promise<void> {
  const [filter, parameters] = buildFilter(list);
  // Moving the row to the end first closes the gap that it would leave.
  await moveRow(transaction, list, rowId, Infinity);
  await transaction.runAsync(`DELETE FROM ${list.table} WHERE id = ? AND ${filter}`, [
    rowId,
    ...parameters,
  ]);
}
