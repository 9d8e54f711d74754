import { expect, test } from "./support/fixtures";

test("the dev menu stays hidden at phone size until F2 is pressed", async ({ app, page }) => {
  await app.open();
  const menuHeading = page.getByRole("heading", { name: "Dev menu" });
  await expect(menuHeading).toBeHidden();

  await page.keyboard.press("F2");

  await expect(menuHeading).toBeVisible();
});

test("on a desktop the dev menu controls the framed app", async ({ app, page }) => {
  await app.open();
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.restart();
  const searchTab = page.frameLocator("iframe").getByRole("tab").first();
  await expect(searchTab).toBeVisible();

  await page.getByRole("radio", { name: "unreachable" }).click();
  await page.getByRole("button", { name: "Reinstall" }).click();

  // The first run is shown again, and the menu has kept its state.
  await expect(page.frameLocator("iframe").getByRole("heading").first()).toBeVisible();
  await expect(searchTab).toBeHidden();
  await expect(page.getByRole("radio", { name: "unreachable" })).toBeChecked();
});
