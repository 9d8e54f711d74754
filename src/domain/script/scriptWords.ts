import { normalizeWord, tokenizeText } from "../normalization";

export type ScriptWord = {
  text: string;
  /** The search key of `text`. */
  key: string;
  /** The characters between the previous word and this one. */
  separator: string;
  /** True if the word is capitalized by its position: first in a sentence, line or quotation. */
  isInitial: boolean;
};

const ADDRESS_PATTERN = /^\W*(?:https?:\/\/|www\.)|\w@\w/i;
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u2028\u2029]/g;
const LIST_NUMBER_PATTERN = /^[ \t]*\(?(?:\d{1,3}[.)]|[a-z]\))(?=\s)/gm;
const POSSESSIVE_PATTERN = /(?<=\p{L}{2})['’]s$/iu;
const INITIAL_SEPARATOR_PATTERN = /[.!?…:\n"“„«‘(¿¡—•]/;
/** A full stop after these does not end a sentence, and they are not part of a name. */
const TITLE_KEYS = new Set(
  "mr mrs ms mx dr prof sir dame rev jr sr sra srta dra mme mlle herr frau".split(" "),
);

export function isTitle({ key }: ScriptWord): boolean {
  return TITLE_KEYS.has(key);
}

export function isCapitalized(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}

/** True for an initial, such as `J` or `J.K`. */
export function isInitialLetter({ text }: ScriptWord): boolean {
  return /^\p{Lu}(?:\.\p{Lu})*$/u.test(text);
}

/** Returns the text that `words` span, with single spaces. */
export function joinWords(words: ScriptWord[]): string {
  return words
    .map(({ separator, text }, index) => (index === 0 ? text : separator + text))
    .join("")
    .replace(/\s+/g, " ");
}

/** Returns the words of each paragraph, without links, list numbers and possessive endings. */
export function parseParagraphs(script: string): ScriptWord[][] {
  return script
    .normalize("NFKC")
    .replace(INVISIBLE_PATTERN, "")
    .replace(LINE_BREAK_PATTERN, "\n")
    .replace(LIST_NUMBER_PATTERN, "")
    .replace(/\S+/g, (chunk) => (ADDRESS_PATTERN.test(chunk) ? "," : chunk))
    .split(/\n\s*\n/)
    .map(parseWords);
}

function parseWords(paragraph: string): ScriptWord[] {
  const words: ScriptWord[] = [];
  let previousEndIndex = 0;
  for (const token of tokenizeText(paragraph)) {
    const startIndex = paragraph.indexOf(token, previousEndIndex);
    const separator = paragraph.slice(previousEndIndex, startIndex);
    // The possessive ending joins the next separator, where it ends a name.
    const text = token.replace(POSSESSIVE_PATTERN, "");
    const previousWord = words.at(-1);
    const isInitial =
      !previousWord || (INITIAL_SEPARATOR_PATTERN.test(separator) && !isTitle(previousWord));
    words.push({ text, key: normalizeWord(text), separator, isInitial });
    previousEndIndex = startIndex + text.length;
  }
  return words;
}
