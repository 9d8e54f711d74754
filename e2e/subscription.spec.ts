import { DAY_MS } from "../dev/app/devState";
import { goBack } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { openPaywall, openSettings } from "./support/saved";
import { submitSearch } from "./support/search";

test("acceptance check 1: the eleventh search opens Paywall and the counter reads 0", async ({
  app,
  page,
  t,
}) => {
  await app.open();
  for (let searchesLeft = 9; searchesLeft >= 0; searchesLeft--) {
    await submitSearch(page, t, "water");
    await expect(page.getByTestId("subtitle")).toBeVisible();
    await goBack(page, t);
    await expect(page.getByText(t("search.searchesLeft", { count: searchesLeft }))).toBeVisible();
  }

  await submitSearch(page, t, "water");

  await expect(page.getByText(t("paywall.reasons.searches.title", { limit: 10 }))).toBeVisible();
  await page.getByRole("button", { name: t("common.close") }).click();
  await expect(
    page.getByText(t("search.searchesLeft", { count: 0 }), { exact: true }),
  ).toBeVisible();
});

test("acceptance check 12: Restore activates Pro after a reinstall", async ({ app, page, t }) => {
  await app.open();
  await openPaywall(page, t);
  await page.getByRole("radio", { name: t("paywall.monthly") }).click();
  await page.getByRole("button", { name: t("paywall.subscribe") }).click();
  await expect(page.getByText(t("paywall.notices.unlocked"))).toBeVisible();
  await app.reinstall();
  await page.getByRole("button", { name: t("settings.firstRun.start") }).click();
  await openSettings(page, t);
  await expect(page.getByText(t("settings.freePlan"))).toBeVisible();

  await page.getByRole("button", { name: t("settings.restore") }).click();

  await expect(page.getByText(t("settings.proPlan"), { exact: true })).toBeVisible();
});

test("the blocked search plays after a purchase", async ({ app, page, t }) => {
  await app.open({ sql: ["INSERT INTO usage_days VALUES (date('now'), 10, '[]')"] });
  await submitSearch(page, t, "water");

  await page.getByRole("button", { name: t("paywall.startTrial", { count: 3 }) }).click();

  await expect(page.getByTestId("subtitle")).toBeVisible();
});

test("a trial that is not renewed ends in the free plan", async ({ app, page, t }) => {
  await app.open({ subscription: "trial" });
  await app.setDevState({ afterTrial: "expired" });
  await openSettings(page, t);
  await expect(page.getByText(t("settings.trialPlan"))).toBeVisible();

  await app.advanceClock(3 * DAY_MS);

  await expect(page.getByText(t("settings.freePlan"))).toBeVisible();
});
