import initSqlJs from "sql.js";

import type { SqlConnection, SqlValue } from "@/services/sqlConnection";
import type { Database } from "@/storage/database";
import { openDatabase } from "@/storage/openDatabase";

const sqlJsPromise = initSqlJs();

/** An in-memory SQLite database behind the methods that the app calls on expo-sqlite. */
export async function createSqlJsConnection(): Promise<SqlConnection> {
  const sqlite = new (await sqlJsPromise).Database();

  async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = sqlite.prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    statement.free();
    return rows;
  }

  return {
    getAllAsync,
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      (await getAllAsync<Row>(sql, parameters))[0] ?? null,
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    async withTransactionAsync(task) {
      sqlite.exec("BEGIN");
      try {
        await task();
        sqlite.exec("COMMIT");
      } catch (error) {
        sqlite.exec("ROLLBACK");
        throw error;
      }
    },
  };
}

export async function createTestDatabase(): Promise<Database> {
  return openDatabase(await createSqlJsConnection());
}
