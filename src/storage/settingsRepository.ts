import { z } from "zod";

import { ACCENT_FILTERS, TARGET_LANGUAGES } from "@/domain/languages";
import { INTERFACE_LANGUAGES } from "@/i18n/interfaceLanguages";

import type { Database } from "./database";

export const THEME_PREFERENCES = ["light", "dark", "system"] as const;

const settingsSchema = z.object({
  /** `null` follows the device. */
  uiLang: z.enum(INTERFACE_LANGUAGES).nullable().catch(null),
  theme: z.enum(THEME_PREFERENCES).catch("system"),
  targetLang: z.enum(TARGET_LANGUAGES).catch("en"),
  accent: z.enum(ACCENT_FILTERS).catch("all"),
  isFirstRunDone: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export async function readSettings(database: Database): Promise<Settings> {
  const rows = await database.readRows<{ name: string; jsonValue: string }>(
    "SELECT name, json_value AS jsonValue FROM settings",
  );
  return settingsSchema.parse(
    Object.fromEntries(rows.map(({ name, jsonValue }) => [name, JSON.parse(jsonValue)])),
  );
}

export function writeSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const [name, value] of Object.entries(changes)) {
      await transaction.runAsync("INSERT OR REPLACE INTO settings VALUES (?, ?)", [
        name,
        JSON.stringify(value),
      ]);
    }
  });
}
