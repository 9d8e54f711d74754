import { expect } from "../support/fixtures";
import { openPaywall, openSettings } from "../support/saved";
import { defineScene } from "../support/scene";

defineScene("first-run", async ({ app }) => {
  await app.open({ settings: { isFirstRunDone: false } });
});

defineScene("settings", async ({ app, page, t }) => {
  await app.open();
  await openSettings(page, t);
});

defineScene("settings-languages", async ({ app, page, t }) => {
  await app.open({ subscription: "trial" });
  await openSettings(page, t);
  await page.getByRole("button", { name: t("settings.interfaceLanguage") }).click();
});

for (const section of ["privacy", "credits"] as const) {
  defineScene(`settings-${section}`, async ({ app, page, t }) => {
    await app.open();
    await openSettings(page, t);
    await page.getByRole("button", { name: t(`settings.${section}.title`) }).click();
  });
}

defineScene("paywall", async ({ app, page, t }) => {
  await app.open();
  await openPaywall(page, t);
  await expect(page.getByText(t("paywall.renewalNote"))).toBeVisible();
});

defineScene("paywall-pending", async ({ app, page, t }) => {
  await app.open();
  await app.setDevState({ purchaseOutcome: "pending" });
  await openPaywall(page, t);
  await page.getByRole("button", { name: t("paywall.startTrial", { count: 3 }) }).click();
});

defineScene("paywall-unreachable", async ({ app, page, t }) => {
  await app.open();
  await app.setDevState({ billingConnection: "unreachable" });
  await openPaywall(page, t);
  await expect(page.getByText(t("paywall.notices.failed"))).toBeVisible();
});

defineScene("paywall-unavailable", async ({ app, page, t }) => {
  await app.open();
  await app.setDevState({ billingConnection: "unavailable" });
  await openPaywall(page, t);
  await expect(page.getByText(t("paywall.unavailable"))).toBeVisible();
});

defineScene("storage-error", async ({ app, page }) => {
  await app.open({ sql: ["DROP TABLE usage_days"] });
  await expect(page.getByRole("button")).toHaveCount(1);
});
