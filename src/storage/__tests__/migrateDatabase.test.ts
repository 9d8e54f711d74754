import { createSqlJsConnection } from "@/testing/sqlJsConnection";

import { migrateDatabase } from "../migrateDatabase";

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";
const ADD_COLUMN = "ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1;";
const FAIL_AFTER_DELETE = "DELETE FROM notes; INSERT INTO missing_table VALUES (1);";

async function createMigratedConnection(migrations: string[]) {
  const connection = await createSqlJsConnection();
  await migrateDatabase(connection, migrations);
  return connection;
}

it("applies only the migrations that are pending", async () => {
  const connection = await createMigratedConnection([CREATE_NOTES]);

  await migrateDatabase(connection, [CREATE_NOTES, ADD_COLUMN]);

  expect(await connection.getAllAsync("SELECT * FROM notes", [])).toEqual([
    { text: "kept", rank: 1 },
  ]);
});

it("keeps the rows when a migration fails", async () => {
  const connection = await createMigratedConnection([CREATE_NOTES]);

  await expect(migrateDatabase(connection, [CREATE_NOTES, FAIL_AFTER_DELETE])).rejects.toThrow();

  expect(await connection.getAllAsync("SELECT * FROM notes", [])).toEqual([{ text: "kept" }]);
});

it("refuses a database that a newer build wrote", async () => {
  const connection = await createMigratedConnection([CREATE_NOTES, ADD_COLUMN]);

  await expect(migrateDatabase(connection, [CREATE_NOTES])).rejects.toThrow("version 2 is newer");
});
