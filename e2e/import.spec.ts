import { getHitStartMs } from "../src/domain/transcript";
import { expect } from "./support/fixtures";
import { IMPORTED_WORD, test } from "./support/importedRecording";
import { fetchSearchPage } from "./support/search";

const MAX_START_ERROR_MS = 100;

test("an open search without clips plays the clip that an import adds", async ({
  app,
  page,
  t,
  importRecording,
}) => {
  await app.open({ path: `/search?q=${IMPORTED_WORD}` });
  await expect(page.getByRole("heading", { name: t("wordSheet.noClips.title") })).toBeVisible();

  await importRecording();

  await expect(page.getByTestId("subtitle")).toBeVisible();
});

test("a hit at 9.2 s in a video with one keyframe starts at the requested time", async ({
  app,
  page,
  request,
  importRecording,
}) => {
  await importRecording();
  const [hit] = (await fetchSearchPage(request, { q: IMPORTED_WORD })).results;
  expect(hit!.clip.source.offsetMs + hit!.startMs).toBe(9200);

  await app.open({ path: `/search?q=${IMPORTED_WORD}` });

  const playedRange = await page.waitForFunction(() => {
    const played = document.querySelector("video")?.played;
    return played?.length ? { startMs: played.start(0) * 1000 } : null;
  });
  const { startMs } = (await playedRange.jsonValue())!;
  expect(Math.abs(startMs - getHitStartMs(hit!))).toBeLessThanOrEqual(MAX_START_ERROR_MS);
});
