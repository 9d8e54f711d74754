import { countScriptWords, MAX_SCRIPT_WORD_COUNT, parseLookupTerm } from "../scriptLimits";

test("bullets are not words, and a hyphenated word is one", () => {
  expect(countScriptWords("• well-known\n- don’t,stop")).toBe(3);
});

test("the word limit is inclusive", () => {
  expect(countScriptWords("word ".repeat(MAX_SCRIPT_WORD_COUNT))).toBe(MAX_SCRIPT_WORD_COUNT);
  expect(countScriptWords("word ".repeat(MAX_SCRIPT_WORD_COUNT + 1))).toBeNull();
});

test("a huge text without spaces is over the limit", () => {
  expect(countScriptWords("a".repeat(1_000_000))).toBeNull();
});

test.each(["", "?!", "this is a whole sentence here", "a".repeat(81)])(
  "'%s' is not a lookup term",
  (input) => expect(parseLookupTerm(input)).toBeNull(),
);
