import { API_URL, expect } from "../support/fixtures";
import { openGuide, openGuideEntry, openGuidesTab } from "../support/guides";
import { defineScene } from "../support/scene";

defineScene("guides", async ({ app, page, t }) => {
  await app.open();
  await openGuidesTab(page, t);
  await expect(page.getByText(t("guides.topics.places"))).toBeVisible();
});

defineScene("guides-french", async ({ app, page, t }) => {
  await app.open({ settings: { targetLang: "fr" } });
  await openGuidesTab(page, t);
  await expect(page.getByText(t("guides.topics.nasalVowels"))).toBeVisible();
});

defineScene("guides-loading", async ({ app, page, t }) => {
  await app.open();
  await app.stallRequests("/guides");
  await openGuidesTab(page, t);
});

defineScene("guides-empty", async ({ app, page, t }) => {
  await app.open();
  await page.route(`${API_URL}/guides?*`, (route) => route.fulfill({ json: [] }));
  await openGuidesTab(page, t);
  await expect(page.getByRole("heading", { name: t("guides.emptyTitle") })).toBeVisible();
});

defineScene("guide", async ({ app, page, t }) => {
  await app.open();
  await openGuide(page, t, t("guides.topics.luxuryBrands"));
  await expect(page.getByText("Givenchy")).toBeVisible();
});

defineScene("guide-offline", async ({ app, page, t }) => {
  await app.open();
  await app.failRequests("/guides/");
  await openGuide(page, t, t("guides.topics.food"));
  await expect(page.getByText(t("common.offlineTitle")).last()).toBeVisible();
});

defineScene("guide-entry", async ({ app, page, t }) => {
  await app.open();
  await openGuide(page, t, t("guides.topics.luxuryBrands"));
  await openGuideEntry(page, "Hermès");
});

defineScene("guide-entry-clips", async ({ app, page, t }) => {
  await app.open({ settings: { targetLang: "de" } });
  await openGuide(page, t, t("guides.topics.umlauts"));
  await openGuideEntry(page, "müde");
  await page.getByRole("button", { name: /^Am Morgen/ }).scrollIntoViewIfNeeded();
});

defineScene("guide-entry-no-clips", async ({ app, page, t }) => {
  await app.open();
  await openGuide(page, t, t("guides.topics.techTerms"));
  await openGuideEntry(page, "Ubuntu");
  await page.getByText(t("guides.noClips")).scrollIntoViewIfNeeded();
});

defineScene("guide-play-all", async ({ app, page, t }) => {
  await app.open();
  await openGuide(page, t, t("guides.topics.food"));
  await page.getByRole("button", { name: t("guides.playAll") }).click();
  await expect(page.getByText(t("player.queue.yourTurn"))).toBeVisible();
});
