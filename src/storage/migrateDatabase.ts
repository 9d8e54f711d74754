import type { SqlConnection } from "@/services/sqlConnection";

/**
 * Applies each pending migration in its own transaction. The database's `user_version` is the
 * number of migrations applied. On any error the database keeps its last complete version.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>("PRAGMA user_version", []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than this build's version ${migrations.length}`,
    );
  }

  for (const [index, sql] of migrations.entries()) {
    if (index >= storedVersion) {
      await connection.withTransactionAsync(() =>
        connection.execAsync(`${sql}\nPRAGMA user_version = ${index + 1};`),
      );
    }
  }
}
