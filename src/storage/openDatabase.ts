import type { SqlConnection } from "@/services/sqlConnection";

import { Database } from "./database";
import { migrateDatabase } from "./migrateDatabase";
import { MIGRATIONS } from "./migrations";

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execAsync("PRAGMA foreign_keys = ON");
  await migrateDatabase(connection, MIGRATIONS);
  return new Database(connection);
}
