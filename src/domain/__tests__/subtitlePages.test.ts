import { findSubtitlePage, paginateSentence, type SubtitlePage } from "../subtitlePages";
import { createTranscript } from "./transcriptFactory";

const sentence = createTranscript(["One two three four five six seven."])[0]!;

function getWords(page: SubtitlePage) {
  return page.flat().map((word) => word.token.text);
}

test("a sentence within the limit is one page", () => {
  expect(paginateSentence(sentence, sentence.text.length)).toHaveLength(1);
});

test("a longer sentence is split into pages of similar length", () => {
  expect(paginateSentence(sentence, 30).map(getWords)).toEqual([
    ["One", "two", "three", "four"],
    ["five", "six", "seven"],
  ]);
});

test.each([
  [-1, "One"],
  [3, "One"],
  [4, "five"],
])("the page of token %d starts with %s", (tokenIndex, expectedWord) => {
  const page = findSubtitlePage(paginateSentence(sentence, 30), tokenIndex);
  expect(getWords(page)[0]).toBe(expectedWord);
});
