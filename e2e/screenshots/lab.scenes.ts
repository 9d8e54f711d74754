import { API_URL, expect } from "../support/fixtures";
import { getPhonemeChips, openLab, openWordSheet } from "../support/lab";
import { defineScene } from "../support/scene";
import { submitSearch } from "../support/search";

defineScene("lab", async ({ app, page, t }) => {
  await app.open({ subscription: "active", settings: { accent: "UK" } });
  await openLab(page, t, "schedule");
  await expect(getPhonemeChips(page, t).first()).toBeChecked();
});

defineScene("lab-enlarged", async ({ app, page, t }) => {
  await app.open({ subscription: "active", settings: { targetLang: "fr" } });
  await openLab(page, t, "bonjour");
  await getPhonemeChips(page, t).nth(1).click();
  await page.getByText(t("lab.views.side"), { exact: true }).click();
});

defineScene("lab-phrase", async ({ app, page, t }) => {
  await app.open({ subscription: "active" });
  await openLab(page, t, "internationalization committee");
  await getPhonemeChips(page, t).nth(5).click();
});

defineScene("lab-rhymes", async ({ app, page, t }) => {
  await app.open({ subscription: "active", settings: { accent: "US" } });
  await openLab(page, t, "read");
  await page.getByRole("tab", { name: t("lab.tabs.rhymes") }).click();
  await page.mouse.wheel(0, 1000);
});

defineScene("lab-locked", async ({ app, page, t }) => {
  await app.open();
  await openLab(page, t, "squirrel");
  await expect(page.getByText(t("lab.lockedTitle"))).toBeVisible();
});

defineScene("lab-loading", async ({ app, page, t }) => {
  await app.open();
  await app.stallRequests("/pronunciation");
  await openLab(page, t, "schedule");
});

defineScene("lab-offline", async ({ app, page, t }) => {
  await app.open();
  await app.failRequests("/pronunciation");
  await openLab(page, t, "schedule");
  await expect(page.getByText(t("common.offlineTitle"))).toBeVisible();
});

defineScene("word-sheet", async ({ app, page, t }) => {
  await app.open();
  const sheet = await openWordSheet(page, t, "weather");
  await expect(sheet.getByText(t("wordSheet.moreMeanings"))).toBeVisible();
});

defineScene("word-sheet-unavailable", async ({ app, page, t }) => {
  await app.open();
  await app.failRequests("/pronunciation");
  const sheet = await openWordSheet(page, t, "weather");
  await expect(sheet.getByText(t("wordSheet.definitionUnavailable"))).toBeVisible();
});

defineScene("dictionary", async ({ app, page, t }) => {
  await app.open();
  await page.getByRole("button", { name: t("search.dictionary") }).click();
  await page.getByRole("radio", { name: "S", exact: true }).click();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
});

defineScene("dictionary-offline", async ({ app, page, t }) => {
  await app.open();
  await app.failRequests("/dictionary");
  await page.getByRole("button", { name: t("search.dictionary") }).click();
  await expect(page.getByText(t("common.offlineTitle"))).toBeVisible();
});

defineScene("dictionary-empty", async ({ app, page, t }) => {
  await app.open();
  const emptyPage = { count: 0, next: null, previous: null, letters: [], results: [] };
  await page.route(`${API_URL}/dictionary?*`, (route) => route.fulfill({ json: emptyPage }));
  await page.getByRole("button", { name: t("search.dictionary") }).click();
  await expect(page.getByText(t("dictionary.emptyTitle"))).toBeVisible();
});

defineScene("no-clips-suggestions", async ({ app, page, t }) => {
  await app.open();
  await submitSearch(page, t, "wether");
  await expect(page.getByRole("button", { name: /^weather/ })).toBeVisible();
});
