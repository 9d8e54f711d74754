import type { ZodType } from "zod";

import type { KeyValueStore } from "@/services/keyValueStore";

/** For values that can be recreated: an absent, unreadable or invalid one resolves to `null`. */
export async function readJsonValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await store.getItem(key)) ?? "null"));
  } catch {
    return null;
  }
}

export function writeJsonValue(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
