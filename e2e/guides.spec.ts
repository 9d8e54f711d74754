import type { APIRequestContext } from "@playwright/test";

import type { Guide } from "../src/data/generated";
import { goBack } from "./support/controls";
import { API_URL, expect, test } from "./support/fixtures";
import { openGuide, openGuideEntry } from "./support/guides";
import { getPhonemeChips } from "./support/lab";
import {
  getPlayingUrls,
  MAX_START_ERROR_MS,
  recordPlaybackEvents,
  waitForPlayback,
} from "./support/search";

async function fetchEntry(request: APIRequestContext, guideId: string, term: string) {
  const { entries }: Guide = await (await request.get(`${API_URL}/guides/${guideId}`)).json();
  return entries.find((entry) => entry.term === term)!;
}

test("an entry's clip plays from the term and uses no search", async ({
  app,
  page,
  t,
  request,
}) => {
  const { tips, mistakes, hits } = await fetchEntry(request, "en-luxury-brands", "Hermès");
  const hit = hits.find(({ clip }) => clip.accent === "UK")!;
  await recordPlaybackEvents(page);
  await app.open();
  await openGuide(page, t, t("guides.topics.luxuryBrands"));
  await openGuideEntry(page, "Hermès");
  await expect(page.getByText(tips)).toBeVisible();
  await expect(page.getByText(mistakes[0]!)).toBeVisible();

  const clipName = `${hit.clip.source.title}, ${t("common.accentNames.UK")}`;
  await page.getByRole("button", { name: clipName }).click();

  const { positionMs } = await waitForPlayback(page, hit.clip.videoUrl);
  expect(Math.abs(positionMs - hit.startMs)).toBeLessThanOrEqual(MAX_START_ERROR_MS);
  for (let screenIndex = 0; screenIndex < 3; screenIndex++) {
    await goBack(page, t);
  }
  await page.getByRole("tab", { name: t("common.tabs.search") }).click();
  await expect(page.getByText(t("search.searchesLeft", { count: 10 }))).toBeVisible();
});

test("an entry without clips plays its own audio and opens the Lab on its IPA", async ({
  app,
  page,
  t,
  request,
}) => {
  const { audioUrl } = await fetchEntry(request, "en-places", "Reading");
  await app.open({ subscription: "active" });
  await openGuide(page, t, t("guides.topics.places"));
  await page.getByText("Thames").hover();
  await page.mouse.wheel(0, 400);
  await openGuideEntry(page, "Reading");
  await expect(page.getByText(t("guides.noClips"))).toBeVisible();

  const audioResponse = page.waitForResponse(audioUrl!);
  await page.getByRole("button", { name: t("wordSheet.playWord", { word: "Reading" }) }).click();
  expect((await audioResponse).ok()).toBe(true);

  await page.getByRole("button", { name: t("guides.openLab") }).click();
  await expect(getPhonemeChips(page, t).nth(1)).toContainText("ɛ");
  expect(await app.getSpokenTexts()).toEqual([]);
});

test("Play all moves from audio to a clip without a tap", async ({ app, page, t, request }) => {
  const { hits } = await fetchEntry(request, "fr-nasal-vowels", "pain");
  await app.open({ settings: { targetLang: "fr" } });
  await openGuide(page, t, t("guides.topics.nasalVowels"));

  await page.getByRole("button", { name: t("guides.playAll") }).click();

  // The second entry has only audio, and the third has a clip.
  await expect(page.getByText(t("common.position", { position: 3, total: 16 }))).toBeVisible();
  await expect
    .poll(() => getPlayingUrls(page), { intervals: [50] })
    .toEqual([hits[0]!.clip.videoUrl]);
});
