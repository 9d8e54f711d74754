import type { Segment, Token } from "./transcript";

/** A token with the punctuation and spaces that stay on its line. */
export type DisplayWord = { token: Token; tokenIndex: number; prefix: string; suffix: string };

/** What follows the line-break opportunity in a gap. French puts a space after `«`. */
const PREFIX_PATTERN = /(?<=\s)(?:[«‹]\s)?\S*$/;

/**
 * Splits a sentence into groups of words, between which a line may break. A group has several
 * words only when they touch, as in `l'homme`. Concatenated, the words equal `segment.text`.
 */
export function layOutSentence({ text, tokens }: Segment): DisplayWord[][] {
  const groups: DisplayWord[][] = [];
  let previous: DisplayWord | undefined;
  let cursor = 0;

  for (const [tokenIndex, token] of tokens.entries()) {
    const startIndex = Math.max(cursor, text.indexOf(token.text, cursor));
    const gap = text.slice(cursor, startIndex);
    const prefix = previous ? (PREFIX_PATTERN.exec(gap)?.[0] ?? "") : gap;
    const word = { token, tokenIndex, prefix, suffix: "" };
    if (previous) previous.suffix = gap.slice(0, gap.length - prefix.length);
    if (previous && gap === "") groups.at(-1)?.push(word);
    else groups.push([word]);
    previous = word;
    cursor = startIndex + token.text.length;
  }

  if (previous) previous.suffix = text.slice(cursor);
  return groups;
}
