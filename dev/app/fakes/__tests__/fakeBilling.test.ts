import { createStore } from "zustand/vanilla";

import { DAY_MS, DEFAULT_DEV_STATE, HOUR_MS } from "../../devState";
import { requestReinstall } from "../../reinstall";
import { createFakeBilling } from "../fakeBilling";
import { advanceClock } from "../fakeClock";

jest.mock("expo-sqlite", () => ({}));

function setUpBilling(state = {}) {
  const store = createStore(() => ({ ...DEFAULT_DEV_STATE, ...state }));
  return { store, billing: createFakeBilling(store) };
}

test("the monthly plan is active without a trial", async () => {
  const { billing } = setUpBilling();

  await billing.purchase("monthly");

  expect(await billing.getStatus()).toEqual({ isPro: true, trial: false, state: "active" });
});

test("the yearly plan is still a trial an hour before its third day ends", async () => {
  const { billing, store } = setUpBilling();

  await billing.purchase("yearly");
  advanceClock(store, 3 * DAY_MS - HOUR_MS);

  expect(await billing.getStatus()).toEqual({ isPro: true, trial: true, state: "active" });
});

test.each([
  ["active", true],
  ["expired", false],
])("a trial becomes %s after three days", async (afterTrial, isPro) => {
  const { billing, store } = setUpBilling({ afterTrial });

  await billing.purchase("yearly");
  advanceClock(store, 3 * DAY_MS);

  expect(await billing.getStatus()).toEqual({ isPro, trial: false, state: afterTrial });
});

test("after a reinstall a purchase returns only through restore", async () => {
  const { billing, store } = setUpBilling();
  await billing.purchase("monthly");

  requestReinstall(store);

  expect((await billing.getStatus()).isPro).toBe(false);
  expect((await billing.restore()).isPro).toBe(true);
  expect((await billing.getStatus()).isPro).toBe(true);
});

test("a cancelled purchase grants nothing", async () => {
  const { billing } = setUpBilling({ purchaseOutcome: "cancelled" });

  expect(await billing.purchase("monthly")).toEqual({ outcome: "cancelled" });
  expect((await billing.getStatus()).isPro).toBe(false);
});

test("an unreachable service rejects", async () => {
  const { billing } = setUpBilling({ billingConnection: "unreachable" });

  await expect(billing.getStatus()).rejects.toThrow("unreachable");
});
