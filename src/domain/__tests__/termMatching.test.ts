import { findTermTokens, parseSearchTerm } from "../termMatching";
import { createTranscript } from "./transcriptFactory";

test.each([
  ["case and diacritics", "ELEVE", ["Un élève arrive."], ["élève"]],
  ["a word after an elision", "homme", ["Voici l'homme."], ["homme"]],
  ["a hyphenated spelling", "well known", ["A well-known fact."], ["well", "known"]],
  ["a phrase across sentences", "down please", ["Sit down.", "Please."], ["down", "Please"]],
  ["every occurrence", "no", ["No, no."], ["No", "no"]],
  ["whole words only", "cat", ["A category."], []],
])("matching handles %s", (_, term, sentences, expectedWords) => {
  const tokens = findTermTokens(createTranscript(sentences), term);
  expect([...tokens].map((token) => token.text)).toEqual(expectedWords);
});

test("a search term is trimmed and its spaces are collapsed", () => {
  expect(parseSearchTerm("  would \n you  ")).toBe("would you");
});

test("a search term may have 80 characters", () => {
  expect(parseSearchTerm("a".repeat(80))).toHaveLength(80);
});

test.each(["", "   ", "?!", "a".repeat(81)])("%j is not a search term", (input) => {
  expect(parseSearchTerm(input)).toBeNull();
});
