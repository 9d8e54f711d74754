import PQueue from "p-queue";

import type { SqlConnection, SqlValue } from "@/services/sqlConnection";

/**
 * Runs one read or transaction at a time. expo-sqlite has a single connection, on which
 * overlapping transactions corrupt each other and a read would see uncommitted rows.
 */
export class Database {
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(private readonly connection: SqlConnection) {}

  readRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.queue.add(() => this.connection.getAllAsync<Row>(sql, parameters));
  }

  readFirstRow<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row | null> {
    return this.queue.add(() => this.connection.getFirstAsync<Row>(sql, parameters));
  }

  async runStatement(sql: string, parameters: SqlValue[] = []): Promise<void> {
    await this.queue.add(() => this.connection.runAsync(sql, parameters));
  }

  /** `task` must use the connection that it is given: a call on `this` would deadlock. */
  runTransaction<Result>(task: (transaction: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.queue.add(async () => {
      let result!: Result;
      await this.connection.withTransactionAsync(async () => {
        result = await task(this.connection);
      });
      return result;
    });
  }
}
