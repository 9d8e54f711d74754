import { type BillingStatus, FREE_STATUS, unavailableBilling } from "@/services/billing";
import { createTestServices, FakeClock, PRO_STATUS } from "@/testing/testServices";

import { loadEntitlementStore } from "../entitlementStore";

const rejectStatus = () => Promise.reject(new Error("unreachable"));

/** Caches Pro, moves the clock, then restarts against a service that answers with `getStatus`. */
async function checkProAfterRestart(elapsedHours: number, getStatus: () => Promise<BillingStatus>) {
  const clock = new FakeClock();
  const services = createTestServices({ clock, billing: { ...unavailableBilling, getStatus } });
  (await loadEntitlementStore(services)).getState().applyStatus(PRO_STATUS);
  clock.advanceHours(elapsedHours);

  const { refresh, hasPro } = (await loadEntitlementStore(services)).getState();
  await refresh();
  return hasPro();
}

it("keeps Pro after 71 unreachable hours", async () => {
  expect(await checkProAfterRestart(71, rejectStatus)).toBe(true);
});

it("falls back to free after 73 unreachable hours", async () => {
  expect(await checkProAfterRestart(73, rejectStatus)).toBe(false);
});

it("treats a check time in the future as expired", async () => {
  expect(await checkProAfterRestart(-1, rejectStatus)).toBe(false);
});

it("ends Pro as soon as the service reports it expired", async () => {
  expect(await checkProAfterRestart(1, async () => FREE_STATUS)).toBe(false);
});

it("ignores a status that was requested before a purchase", async () => {
  const { refresh, applyStatus, hasPro } = (
    await loadEntitlementStore(createTestServices())
  ).getState();

  const pendingRefresh = refresh();
  applyStatus(PRO_STATUS);
  await pendingRefresh;

  expect(hasPro()).toBe(true);
});

it("starts free when the cache is not valid JSON", async () => {
  const services = createTestServices();
  await services.keyValueStore.setItem("entitlement", "{");

  expect((await loadEntitlementStore(services)).getState().hasPro()).toBe(false);
});
