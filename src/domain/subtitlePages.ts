import { layOutSentence, type DisplayWord } from "./sentenceLayout";
import type { Segment } from "./transcript";

/** Word groups, as `layOutSentence` returns them. */
export type SubtitlePage = DisplayWord[][];

/** Splits a sentence into pages of similar length, each of at most `maxLength` characters. */
export function paginateSentence(segment: Segment, maxLength: number): SubtitlePage[] {
  const targetLength = segment.text.length / Math.ceil(segment.text.length / maxLength);
  const pages: SubtitlePage[] = [];
  let pageLength = Infinity;

  for (const group of layOutSentence(segment)) {
    const groupLength = group.reduce(
      (length, word) => length + word.prefix.length + word.token.text.length + word.suffix.length,
      0,
    );
    if (pageLength >= targetLength || pageLength + groupLength > maxLength) {
      pages.push([]);
      pageLength = 0;
    }
    pages.at(-1)?.push(group);
    pageLength += groupLength;
  }
  return pages;
}

/** Returns the page that holds the token at `tokenIndex`; the first page for -1. */
export function findSubtitlePage(pages: SubtitlePage[], tokenIndex: number): SubtitlePage {
  return pages.find((page) => page.flat().some((word) => word.tokenIndex >= tokenIndex)) ?? [];
}
