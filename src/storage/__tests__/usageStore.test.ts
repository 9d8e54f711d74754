import { createTestDatabase } from "@/testing/sqlJsConnection";
import { FakeClock } from "@/testing/testServices";

import { loadUsageStore } from "../usageStore";

async function recordOneSearch(clock: FakeClock) {
  const database = await createTestDatabase();
  const store = await loadUsageStore(database, clock);
  await store.getState().recordSearch();
  return { database, getSearchCount: () => store.getState().getTodayUsage().searches };
}

it("keeps the count across a restart", async () => {
  const clock = new FakeClock();
  const { database } = await recordOneSearch(clock);

  const reloadedStore = await loadUsageStore(database, clock);

  expect(reloadedStore.getState().getTodayUsage().searches).toBe(1);
});

it("resets at local midnight with the app open", async () => {
  const clock = new FakeClock("2027-03-01T23:30:00+09:00", 9 * 60);
  const { getSearchCount } = await recordOneSearch(clock);

  clock.advanceHours(0.5);

  expect(getSearchCount()).toBe(0);
});

it("does not reset at midnight UTC", async () => {
  const clock = new FakeClock("2027-03-01T18:30:00-05:00", -5 * 60);
  const { getSearchCount } = await recordOneSearch(clock);

  clock.advanceHours(1);

  expect(getSearchCount()).toBe(1);
});

it("starts a new day when the time zone moves the date forward", async () => {
  const clock = new FakeClock("2027-03-01T20:00:00Z", 0);
  const { getSearchCount } = await recordOneSearch(clock);

  clock.utcOffsetMinutes = 9 * 60;

  expect(getSearchCount()).toBe(0);
});

it("treats the 25 hours of a daylight-saving day as one day", async () => {
  const clock = new FakeClock("2027-10-31T00:10:00+02:00", 2 * 60);
  const { getSearchCount } = await recordOneSearch(clock);

  clock.advanceHours(24.5);
  clock.utcOffsetMinutes = 60;

  expect(getSearchCount()).toBe(1);
});

it("finds a day's count again when the clock is set back to it", async () => {
  const clock = new FakeClock();
  const { database } = await recordOneSearch(clock);
  clock.advanceHours(24);
  const store = await loadUsageStore(database, clock);
  await store.getState().recordStoryOpened("story");

  clock.advanceHours(-24);

  expect(store.getState().getTodayUsage()).toEqual({ searches: 1, storiesOpened: [] });
});
