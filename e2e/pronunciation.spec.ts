import type { APIRequestContext } from "@playwright/test";

import type { Pronunciation } from "../src/data/generated";
import { tokenizeText } from "../src/domain/normalization";
import phonemes from "../test-fixtures/phonemes.json";
import { fetchChapter } from "./support/audiobooks";
import { API_URL, expect, test } from "./support/fixtures";
import { fetchStory } from "./support/stories";

async function fetchIpa(request: APIRequestContext, word: string, params: Record<string, string>) {
  const url = `${API_URL}/pronunciation/en/${encodeURIComponent(word)}`;
  const { ipa }: Pronunciation = await (await request.get(url, { params })).json();
  return ipa;
}

test("each word of a sentence with quotation marks has IPA", async ({ request }) => {
  const context = '"The gains," she said.';

  const transcriptions = await Promise.all(
    tokenizeText(context).map((word) => fetchIpa(request, word, { context })),
  );

  expect(transcriptions).toEqual(["ðə", "ɡeɪnz", "ʃi", "sɛd"]);
});

test("the key words of a story and a chapter have the IPA that a search shows", async ({
  page,
  request,
}) => {
  for (const { accent, vocabulary } of [await fetchStory(page, 0), await fetchChapter(page, 1)]) {
    expect(vocabulary).not.toEqual([]);
    for (const { word, ipa } of vocabulary) {
      expect({ word, ipa }).toEqual({ word, ipa: await fetchIpa(request, word, { accent }) });
    }
  }
});

test("the bundled font draws every phoneme, with no fallback font", async ({ app, page }) => {
  await app.open({ settings: { isFirstRunDone: false } });
  const ipaText = page.getByText("həˈloʊ");
  await ipaText.evaluate(
    (element, text) => Object.assign(element, { id: "ipa-sample", textContent: text }),
    [...Object.keys(phonemes), "t͡ʃ", "ˈ", "ˌ"].join(" "),
  );
  await expect(page.locator("#ipa-sample")).toBeVisible();

  const devTools = await page.context().newCDPSession(page);
  const { root } = await devTools.send("DOM.getDocument");
  const { nodeId } = await devTools.send("DOM.querySelector", {
    nodeId: root.nodeId,
    selector: "#ipa-sample",
  });
  await devTools.send("CSS.enable");
  const { fonts } = await devTools.send("CSS.getPlatformFontsForNode", { nodeId });

  expect(fonts).toMatchObject([{ familyName: "Charis SIL", isCustomFont: true }]);
});
