import type { UsageDay } from "@/domain/quota";

import type { Database } from "./database";

/** Past days are kept, so that a clock set back finds that day's count again. */
export type UsageByDate = Record<string, UsageDay>;

export async function readUsage(database: Database): Promise<UsageByDate> {
  const rows = await database.readRows<{ date: string; searches: number; storiesJson: string }>(
    "SELECT date, searches, stories_opened_json AS storiesJson FROM usage_days",
  );
  return Object.fromEntries(
    rows.map(({ date, searches, storiesJson }) => [
      date,
      { searches, storiesOpened: JSON.parse(storiesJson) as string[] },
    ]),
  );
}

export function writeUsageDay(database: Database, date: string, usage: UsageDay): Promise<void> {
  return database.runStatement("INSERT OR REPLACE INTO usage_days VALUES (?, ?, ?)", [
    date,
    usage.searches,
    JSON.stringify(usage.storiesOpened),
  ]);
}
