import { createStore, type StoreApi } from "zustand";

import { EMPTY_USAGE_DAY, type UsageDay } from "@/domain/quota";
import { type Clock, getLocalDate } from "@/services/clock";

import type { Database } from "./database";
import { readUsage, type UsageByDate, writeUsageDay } from "./usageRepository";

type UsageState = {
  usageByDate: UsageByDate;
  /** Reads the clock, so the day rolls over with the app open. */
  getTodayUsage(): UsageDay;
  recordSearch(): Promise<void>;
  recordStoryOpened(storyId: string): Promise<void>;
};

export type UsageStore = StoreApi<UsageState>;

export async function loadUsageStore(database: Database, clock: Clock): Promise<UsageStore> {
  const storedUsage = await readUsage(database);

  return createStore<UsageState>((set, get) => {
    function updateToday(update: (usage: UsageDay) => UsageDay): Promise<void> {
      const date = getLocalDate(clock);
      const usage = update(get().usageByDate[date] ?? EMPTY_USAGE_DAY);
      set({ usageByDate: { ...get().usageByDate, [date]: usage } });
      return writeUsageDay(database, date, usage);
    }

    return {
      usageByDate: storedUsage,
      getTodayUsage: () => get().usageByDate[getLocalDate(clock)] ?? EMPTY_USAGE_DAY,
      recordSearch: () => updateToday((usage) => ({ ...usage, searches: usage.searches + 1 })),
      recordStoryOpened: (storyId) =>
        updateToday((usage) => ({
          ...usage,
          storiesOpened: [...new Set([...usage.storiesOpened, storyId])],
        })),
    };
  });
}
