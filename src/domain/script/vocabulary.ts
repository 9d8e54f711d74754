import type { CommonWords } from "@/data/generated";

import type { TargetLanguage } from "../languages";
import { normalizeWord } from "../normalization";
import { isCapitalized, parseParagraphs, type ScriptWord } from "./scriptWords";

/** English contractions, and French elisions such as `qu'`. */
const CONTRACTION_PATTERN = /(?:n['’]t|['’](?:re|ve|ll|d|m)?)$/i;

type GuideTerm = { term: string; words: ScriptWord[] };

/** Answers questions about a script's words from the downloaded word list. */
export class Vocabulary {
  /** Lower case with diacritics, because `resume` is an everyday word and `résumé` is not. */
  private readonly spellings = new Set<string>();
  private readonly capitalizedSpellings = new Set<string>();
  private readonly guideTermsByFirstKey = new Map<string, GuideTerm[]>();

  constructor(
    { words, guideTerms }: CommonWords,
    readonly lang: TargetLanguage,
  ) {
    for (const word of words) {
      const spelling = word.toLowerCase();
      this.spellings.add(spelling);
      if (isCapitalized(word)) this.capitalizedSpellings.add(spelling);
    }
    for (const term of guideTerms) {
      const termWords = parseParagraphs(term).flat();
      const firstKey = termWords[0]?.key ?? normalizeWord(term);
      const siblings = this.guideTermsByFirstKey.get(firstKey) ?? [];
      this.guideTermsByFirstKey.set(firstKey, [...siblings, { term, words: termWords }]);
    }
  }

  isEveryday({ text }: ScriptWord): boolean {
    const spelling = text.toLowerCase().replaceAll("’", "'");
    return this.spellings.has(spelling) || CONTRACTION_PATTERN.test(text);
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
}
