import type { CommonWords } from "@/data/generated";

import type { TargetLanguage } from "../languages";
import { normalizeWord } from "../normalization";
import { isCapitalized, parseParagraphs, type ScriptWord } from "./scriptWords";

/** A word form ranked below this is rare. English has the fewest forms for each word. */
const EVERYDAY_FORM_COUNTS: Record<TargetLanguage, number> = {
  en: 10_000,
  es: 20_000,
  fr: 20_000,
  de: 20_000,
};

const CONTRACTION_PATTERN = /(?:n['’]t|['’](?:re|ve|ll|d|m))$/i;

type GuideTerm = { term: string; words: ScriptWord[] };

/** Answers questions about a script's words from the downloaded word list. */
export class Vocabulary {
  /** Keyed by lower-case spelling, because `resume` is an everyday word and `résumé` is not. */
  private readonly rankBySpelling = new Map<string, number>();
  private readonly capitalizedSpellings = new Set<string>();
  private readonly guideTermsByFirstKey = new Map<string, GuideTerm[]>();

  constructor(
    { words, guideTerms }: CommonWords,
    readonly lang: TargetLanguage,
  ) {
    words.forEach((word, rank) => {
      const spelling = word.toLowerCase();
      if (!this.rankBySpelling.has(spelling)) this.rankBySpelling.set(spelling, rank);
      if (isCapitalized(word)) this.capitalizedSpellings.add(spelling);
    });
    for (const term of guideTerms) {
      const termWords = parseParagraphs(term).flat();
      const firstKey = termWords[0]?.key ?? normalizeWord(term);
      const siblings = this.guideTermsByFirstKey.get(firstKey) ?? [];
      this.guideTermsByFirstKey.set(firstKey, [...siblings, { term, words: termWords }]);
    }
  }

  /** True if the list has the word at any rank. The list holds no names. */
  isKnown(word: ScriptWord): boolean {
    return this.getRank(word) !== Infinity;
  }

  isRare(word: ScriptWord): boolean {
    return this.getRank(word) >= EVERYDAY_FORM_COUNTS[this.lang];
  }

  /** True for `Monday` and for German nouns, whose capital does not mark a name. */
  isAlwaysCapitalized({ text }: ScriptWord): boolean {
    return this.capitalizedSpellings.has(text.toLowerCase());
  }

  /** Returns the longest guide term that starts at `words[startIndex]`. */
  findGuideTerm(words: ScriptWord[], startIndex: number): GuideTerm | undefined {
    return this.guideTermsByFirstKey
      .get(words[startIndex]?.key ?? "")
      ?.filter((guideTerm) =>
        guideTerm.words.every(({ key }, offset) => words[startIndex + offset]?.key === key),
      )
      .sort((first, second) => second.words.length - first.words.length)[0];
  }

  private getRank({ text }: ScriptWord): number {
    if (CONTRACTION_PATTERN.test(text)) return 0;
    return this.rankBySpelling.get(text.toLowerCase().replaceAll("’", "'")) ?? Infinity;
  }
}
