import type { Locator } from "@playwright/test";

import type { Pronunciation } from "../src/data/generated";
import { createMouthPose } from "../src/domain/articulation/createMouthPose";
import { buildLips } from "../src/domain/articulation/frontView";
import { buildProfileTongue } from "../src/domain/articulation/sideView";
import { API_URL, expect, test } from "./support/fixtures";
import { getPhonemeChips, openLab } from "./support/lab";

function findPath(view: Locator, pathData: string) {
  return view.locator(`path[d="${pathData}"]`);
}

test("acceptance check 4: tapping the third phoneme chip moves the lips and the tongue to it", async ({
  app,
  page,
  request,
  t,
}) => {
  const response = await request.get(`${API_URL}/pronunciation/en/schedule?accent=UK`);
  const { phonemes }: Pronunciation = await response.json();
  const { symbol, poses } = phonemes[2]!;
  const pose = createMouthPose(poses[0]!);
  await app.open({ subscription: "active", settings: { accent: "UK" } });
  await openLab(page, t, "schedule");
  await expect(getPhonemeChips(page, t).first()).toBeChecked();
  await expect(findPath(page.locator("svg"), buildProfileTongue(pose))).toHaveCount(0);

  await getPhonemeChips(page, t).nth(2).click();

  await expect(getPhonemeChips(page, t).nth(2)).toBeChecked();
  const frontView = page.getByRole("button", { name: t("lab.viewLabels.front", { symbol }) });
  const sideView = page.getByRole("button", { name: t("lab.viewLabels.side", { symbol }) });
  await expect(findPath(frontView, buildLips(pose))).toBeVisible();
  await expect(findPath(sideView, buildProfileTongue(pose))).toBeVisible();
});

test("the Lab follows a recording through every phoneme in order", async ({ app, page, t }) => {
  await app.open({ subscription: "active", settings: { accent: "UK" } });
  await openLab(page, t, "hello");
  const chips = getPhonemeChips(page, t);
  await expect(page.getByText(t("lab.speakerTiming"))).toBeVisible();
  await page.getByRole("switch", { name: t("lab.slowMotion") }).click();
  const checkedIndexes = await chips.first().evaluateHandle((firstChip) => {
    const elements = [...firstChip.parentElement!.children];
    const indexes: number[] = [];
    new MutationObserver(() => {
      indexes.push(elements.findIndex((element) => element.ariaChecked === "true"));
    }).observe(firstChip.parentElement!, { subtree: true, attributeFilter: ["aria-checked"] });
    return indexes;
  });

  await page.getByRole("button", { name: t("lab.play"), exact: true }).click();

  // After the last phoneme, the highlight returns to the selected one.
  await expect.poll(() => checkedIndexes.jsonValue()).toEqual([1, 2, 3, 0]);
  expect(await app.getSpokenTexts()).toEqual([]);
});
