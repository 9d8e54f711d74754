import { act, fireEvent, screen } from "@testing-library/react-native";

import { Button } from "@/components/ui/Button";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { type Billing, unavailableBilling } from "@/services/billing";
import { installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";
import { setWindow } from "@/testing/setWindow";
import { PRO_STATUS } from "@/testing/testServices";

installFakeTimers();

const TRIAL_BUTTON = { name: "Start 3-day free trial" };

function createStoreBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    ...unavailableBilling,
    getOffers: async () => [
      { plan: "monthly", priceText: "€5", trialDays: 0 },
      { plan: "yearly", priceText: "€40", trialDays: 3 },
    ],
    purchase: jest.fn(async () => ({ outcome: "purchased" as const, status: PRO_STATUS })),
    ...overrides,
  };
}

async function openPaywall(billing: Billing) {
  const blockedAction = jest.fn();
  function LockedScreen() {
    const { requireProTool } = useQuotaGate();
    return <Button label="Locked tool" onPress={() => requireProTool("lab", blockedAction)} />;
  }
  const rendered = await renderScreen(LockedScreen, { services: { billing } });
  fireEvent.press(screen.getByRole("button", { name: "Locked tool" }));
  return { ...rendered, blockedAction };
}

it("names the limit that opened it", async () => {
  await openPaywall(createStoreBilling());

  expect(await screen.findByText("See how every sound is made")).toBeOnTheScreen();
});

it("offers the purchase at large text", async () => {
  setWindow({ width: 390, fontScale: 2 });
  await openPaywall(createStoreBilling());

  expect(await screen.findByRole("button", TRIAL_BUTTON)).toBeEnabled();
});

it("shows the store's price", async () => {
  await openPaywall(createStoreBilling());

  expect(await screen.findByText("3 days free, then €40 a year")).toBeOnTheScreen();
});

it("runs the blocked action after a purchase", async () => {
  const { blockedAction } = await openPaywall(createStoreBilling());

  fireEvent.press(await screen.findByRole("button", TRIAL_BUTTON));
  await screen.findByText("Earshot Pro is active.");

  expect(blockedAction).toHaveBeenCalledTimes(1);
});

it("buys once on a double tap", async () => {
  const billing = createStoreBilling();
  await openPaywall(billing);
  const button = await screen.findByRole("button", TRIAL_BUTTON);

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

it.each([
  ["pending", async () => ({ outcome: "pending" as const }), /waiting for approval/],
  ["cancelled", async () => ({ outcome: "cancelled" as const }), /weren't charged/],
  ["failed", () => Promise.reject(new Error("unreachable")), /store didn't answer/],
])("explains a %s purchase", async (_outcome, purchase, expectedText) => {
  await openPaywall(createStoreBilling({ purchase }));

  fireEvent.press(await screen.findByRole("button", TRIAL_BUTTON));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("says when there is nothing to restore", async () => {
  await openPaywall(createStoreBilling());

  fireEvent.press(await screen.findByRole("button", { name: "Restore" }));

  expect(await screen.findByText("There's no subscription to restore.")).toBeOnTheScreen();
});

it("says that purchases are unavailable in a build with no store adapter", async () => {
  await openPaywall(unavailableBilling);

  expect(await screen.findByText(/Purchases aren't available/)).toBeOnTheScreen();
});
