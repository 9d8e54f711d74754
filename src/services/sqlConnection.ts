import { openDatabaseAsync } from "expo-sqlite";

export const DATABASE_NAME = "earshot.db";

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
};

export function openPhoneSqlConnection(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}
