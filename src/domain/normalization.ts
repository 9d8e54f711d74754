// The server applies the same rules; test-fixtures/normalization.json binds both.

/** Straight, curly and modifier apostrophes, and the accents that people type for them. */
const APOSTROPHES = "'\u2019\u2018\u02bc\u00b4`";
/** Soft hyphen, zero-width characters and word joiners. */
const INVISIBLE_CHARACTERS = "\u00ad\u200b\u200c\u200d\u2060\ufeff";

/** Letters that Unicode does not decompose, or that `toLowerCase` does not case-fold. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  œ: "oe",
  æ: "ae",
  ø: "o",
  ł: "l",
  đ: "d",
  ς: "σ",
};

// U+02BC is a letter to Unicode, but an apostrophe.
const CHARACTERS = String.raw`(?:(?!\u02bc)[\p{L}\p{N}][\u0300-\u036f${INVISIBLE_CHARACTERS}]*)+`;
// Joins `don't`, `R&D`, `11:59`, `1,000`, `U.S` and `Node.js`, but not `end.Next`.
const JOINER = String.raw`[${APOSTROPHES}&]|(?<=\d)[:,](?=\d)|(?<![a-zß-ÿ])\.|\.(?![A-ZÀ-Þ])`;
const SUFFIX = String.raw`(?<=[A-Za-z])(?:\+\+|#)(?![\p{L}\p{N}_])|(?<=\d)[%€£$]`;
const WORD_PATTERN = new RegExp(
  String.raw`(?:[$€£](?=\d))?${CHARACTERS}(?:(?:${JOINER})${CHARACTERS})*(?:${SUFFIX})?`,
  "gu",
);
const ELISION_PATTERN = new RegExp(
  `^(?:[cdjlmnst]|(?:jus|lors|puis|quoi)?qu)[${APOSTROPHES}](?=[aeiouyhàâäæéèêëîïôöœùûü])`,
  "iu",
);
const IGNORED_PATTERN = new RegExp(`[${APOSTROPHES}${INVISIBLE_CHARACTERS}]`, "gu");

/** Returns the search key of one word: case-folded, without diacritics or punctuation. */
export function normalizeWord(word: string): string {
  const folded = word.replace(IGNORED_PATTERN, "").normalize("NFKD").toLowerCase();
  const letters = folded.match(/[\p{L}\p{N}]/gu) ?? [];
  // Without their suffixes, `C++` and `C#` would be the letter `c`.
  const suffix = /(?<=[a-z])(?:\+\+|#)$/.exec(folded)?.[0] ?? "";
  return letters.map((letter) => LETTER_REPLACEMENTS[letter] ?? letter).join("") + suffix;
}

/** Splits `text` at spaces, hyphens and slashes, and after a French elision (`l'`, `homme`). */
export function tokenizeText(text: string): string[] {
  return (text.match(WORD_PATTERN) ?? [])
    .flatMap(splitElisions)
    .filter((word) => normalizeWord(word) !== "");
}

/** Returns the search key of each word in `text`. */
export function normalizePhrase(text: string): string[] {
  return tokenizeText(text).map(normalizeWord);
}

function splitElisions(word: string): string[] {
  const prefix = ELISION_PATTERN.exec(word)?.[0];
  return prefix ? [prefix, ...splitElisions(word.slice(prefix.length))] : [word];
}
