import { normalizePhrase } from "../normalization";
import { parseSearchTerm } from "../termMatching";

export const MAX_SCRIPT_WORD_COUNT = 5000;
/** The batch lookup accepts 200 terms and 1,000 words. */
export const MAX_LOOKUP_TERM_COUNT = 200;
export const MAX_TERM_WORD_COUNT = 5;

/** Bounds the work for text without spaces. 5,000 words have about 30,000 characters. */
const MAX_SCRIPT_LENGTH = 200_000;
/** As a word processor counts, except that a comma without a space also separates words. */
const COUNTED_WORD_PATTERN = /[\p{L}\p{N}][^\s,;]*/gu;

/** Returns `null` if `script` is over the limit. It is cheap enough to run on each keystroke. */
export function countScriptWords(script: string): number | null {
  if (script.length > MAX_SCRIPT_LENGTH) return null;
  const wordCount = script.match(COUNTED_WORD_PATTERN)?.length ?? 0;
  return wordCount > MAX_SCRIPT_WORD_COUNT ? null : wordCount;
}

/** Returns `input` with single spaces, or `null` if the lookup would refuse it. */
export function parseLookupTerm(input: string): string | null {
  const term = parseSearchTerm(input);
  return term !== null && normalizePhrase(term).length <= MAX_TERM_WORD_COUNT ? term : null;
}
