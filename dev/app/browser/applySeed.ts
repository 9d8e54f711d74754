import type { Services } from "@/services/services";
import { openDatabase } from "@/storage/openDatabase";
import { writeSettings } from "@/storage/settingsRepository";

import type { DevStore } from "../devStore";
import { setSubscription } from "../fakes/fakeBilling";
import type { Seed } from "./devBridge";

export async function applySeed(seed: Seed, services: Services, store: DevStore): Promise<void> {
  setSubscription(store, seed.subscription);

  const connection = await services.openSqlConnection();
  await writeSettings(await openDatabase(connection), seed.settings);
  for (const statement of seed.sql) {
    await connection.execAsync(statement);
  }
}
