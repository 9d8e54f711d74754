import cases from "../../../test-fixtures/normalization.json";
import { normalizePhrase, tokenizeText } from "../normalization";

describe.each(cases)("shared fixture: $name", ({ text, words, norms }) => {
  test("yields the server's words", () => {
    expect(tokenizeText(text)).toEqual(words);
  });

  test("yields the server's search keys", () => {
    expect(normalizePhrase(text)).toEqual(norms);
  });
});
