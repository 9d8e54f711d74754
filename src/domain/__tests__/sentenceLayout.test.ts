import fc from "fast-check";

import { layOutSentence } from "../sentenceLayout";
import { createTranscript } from "./transcriptFactory";

function getGroupTexts(text: string) {
  return layOutSentence(createTranscript([text])[0]!).map((group) =>
    group.map(({ prefix, token, suffix }) => prefix + token.text + suffix).join(""),
  );
}

test.each([
  ['"The gains," she said.', ['"The ', 'gains," ', "she ", "said."]],
  ["Il dit : « Oui ! »", ["Il ", "dit : ", "« Oui ! »"]],
  ["Dime, ¿qué pasa?", ["Dime, ", "¿qué ", "pasa?"]],
  ["Voici l'homme.", ["Voici ", "l'homme."]],
  ["well-known", ["well-", "known"]],
])("punctuation stays with its word in %s", (text, expectedGroups) => {
  expect(getGroupTexts(text)).toEqual(expectedGroups);
});

test("the layout loses no character of the sentence", () => {
  const unit = fc.constantFrom(..."al é'-,.«»\n ");
  fc.assert(
    fc.property(fc.string({ unit }), fc.string({ unit }), (start, end) => {
      const text = `${start}x${end}`;
      expect(getGroupTexts(text).join("")).toBe(text);
    }),
    { seed: 1 },
  );
});
