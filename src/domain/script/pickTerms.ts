import { createTermKey } from "../termKey";
import { findListEntries, findNames } from "./names";
import { parseLookupTerm } from "./scriptLimits";
import { isCapitalized, isTitle, joinWords, parseParagraphs, type ScriptWord } from "./scriptWords";
import type { Vocabulary } from "./vocabulary";

/** From the strongest reason to the weakest. */
export const PICK_REASONS = ["added", "guide", "name", "listed", "rare"] as const;
export type PickReason = (typeof PICK_REASONS)[number];

export type TermPick = { term: string; reason: PickReason };

type Candidate = TermPick & { words: ScriptWord[] };

/** Shorter words outside the word list are abbreviations, units and elisions. */
const MIN_RARE_WORD_LENGTH = 4;
/** Fewer entries between paragraphs of prose are a heading, a greeting or a signature. */
const MIN_EMBEDDED_LIST_LENGTH = 3;
/** The lexicon pronounces Latin letters only, and numbers are not worth a lookup. */
const PRONOUNCEABLE_PATTERN = /^\D*[a-z]\D*$/;

/** Returns the guide terms, names, list entries and rare words of `script`, in its order. */
export function pickTerms(script: string, vocabulary: Vocabulary): TermPick[] {
  const paragraphs = parseParagraphs(script).filter((words) => words.length > 0);
  const lists = paragraphs.map((words) => findListEntries(words, vocabulary));
  const minListLength = lists.every((list) => list.length > 0) ? 1 : MIN_EMBEDDED_LIST_LENGTH;

  const picks = new Map<string, TermPick>();
  paragraphs.forEach((words, index) => {
    const entries = lists[index] ?? [];
    const listEntries = entries.length >= minListLength ? entries : [];
    for (const { term, reason } of findCandidates(words, listEntries, vocabulary)) {
      const key = createTermKey(term);
      if (!picks.has(key) && parseLookupTerm(term) !== null) picks.set(key, { term, reason });
    }
  });
  return [...picks.values()];
}

function findCandidates(
  words: ScriptWord[],
  listEntries: ScriptWord[][],
  vocabulary: Vocabulary,
): Candidate[] {
  const candidates = findGuideCandidates(words, new Set(listEntries.flat()), vocabulary);
  const coveredWords = new Set(candidates.flatMap((candidate) => candidate.words));

  function addCandidate(termWords: ScriptWord[], reason: PickReason) {
    if (termWords.every((word) => coveredWords.has(word))) return;
    if (!termWords.every(({ key }) => PRONOUNCEABLE_PATTERN.test(key))) return;
    candidates.push({ term: joinWords(termWords), reason, words: termWords });
    for (const word of termWords) coveredWords.add(word);
  }

  for (const entry of listEntries) addCandidate(entry, "listed");
  for (const name of findNames(words, vocabulary)) {
    if (isCertainName(name, vocabulary)) addCandidate(name, "name");
  }
  for (const word of words) {
    const isLongEnough = word.key.length >= MIN_RARE_WORD_LENGTH;
    if (isLongEnough && !isTitle(word) && !vocabulary.isEveryday(word))
      addCandidate([word], "rare");
  }

  const indexByWord = new Map(words.map((word, index) => [word, index]));
  const getStartIndex = ({ words: [word] }: Candidate) => (word && indexByWord.get(word)) ?? 0;
  return candidates.sort((first, second) => getStartIndex(first) - getStartIndex(second));
}

/** One capitalized word may also be a rare word that starts a sentence, or a German noun. */
function isCertainName([word, ...otherWords]: ScriptWord[], { lang }: Vocabulary): boolean {
  if (!word || otherWords.length > 0 || word.key.length < MIN_RARE_WORD_LENGTH) return true;
  return !word.isInitial && lang !== "de";
}

function findGuideCandidates(
  words: ScriptWord[],
  listedWords: Set<ScriptWord>,
  vocabulary: Vocabulary,
): Candidate[] {
  const candidates: Candidate[] = [];
  let nextFreeIndex = 0;
  words.forEach((word, index) => {
    const guideTerm = index >= nextFreeIndex && vocabulary.findGuideTerm(words, index);
    if (!guideTerm) return;
    // The city `Nice` is also an everyday word, so it needs a capital that only a name explains.
    const isAmbiguous =
      guideTerm.words.length === 1 && isCapitalized(guideTerm.term) && vocabulary.isEveryday(word);
    const isWrittenAsName = isCapitalized(word.text) && (!word.isInitial || listedWords.has(word));
    if (isAmbiguous && !isWrittenAsName) return;
    nextFreeIndex = index + guideTerm.words.length;
    candidates.push({
      term: guideTerm.term,
      reason: "guide",
      words: words.slice(index, nextFreeIndex),
    });
  });
  return candidates;
}
