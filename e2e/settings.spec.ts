import { createI18n } from "../src/i18n/createI18n";
import { expect, test } from "./support/fixtures";
import { openSettings } from "./support/saved";

test("acceptance check 11: Arabic and Dark make the layout mirrored and dark", async ({
  app,
  page,
  t,
}) => {
  const translateToArabic = createI18n("ar").t;
  await app.open();
  await openSettings(page, t);

  await page.getByRole("radio", { name: t("settings.themes.dark") }).click();
  await page.getByRole("button", { name: t("settings.interfaceLanguage") }).click();
  await page.getByRole("radio", { name: "العربية" }).click();

  const title = page.getByRole("heading", { name: translateToArabic("settings.title") });
  await expect(title).toHaveCSS("color", "rgb(243, 243, 246)");
  const backButton = await page
    .getByRole("button", { name: translateToArabic("common.back") })
    .boundingBox();
  expect(backButton!.x).toBeGreaterThan(page.viewportSize()!.width / 2);
});

test("the first run keeps the chosen target language", async ({ app, page, t }) => {
  await app.open({ settings: { isFirstRunDone: false } });
  await page.getByRole("radio", { name: t("common.languages.de") }).click();
  await page.getByRole("button", { name: t("settings.firstRun.start") }).click();
  await openSettings(page, t);

  await app.restart();

  await expect(page.getByRole("button", { name: t("settings.targetLanguage") })).toContainText(
    t("common.languages.de"),
  );
});
