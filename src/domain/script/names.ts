import { MAX_TERM_WORD_COUNT } from "./scriptLimits";
import { isCapitalized, isInitialLetter, isTitle, type ScriptWord } from "./scriptWords";
import type { Vocabulary } from "./vocabulary";

/** Lower-case words inside names, as in `Ludwig van Beethoven`. */
const PARTICLE_KEYS = new Set("al bin d da de del della di dos du ibn la le van von".split(" "));
/** Particles only after another one, as in `van der Rohe`; alone they are German articles. */
const SECOND_PARTICLE_KEYS = new Set(["der", "den"]);

/** Columns of a cast list: punctuation, a spaced dash, a tab, several spaces or dot leaders. */
const ENTRY_SEPARATOR_PATTERN = /[\n\t,;:|/()[\]•·–—]|\s-|-\s| {2}|\.\./;
const CONNECTOR_WORDS = new Set(["and", "as", "y", "et", "und", "als"]);
const SENTENCE_END_PATTERN = /[!?]|(?<!\.)\.(?!\.)/;
/** A paragraph is a list if at least this share of its entries are single words or names. */
const MIN_LIST_ENTRY_SHARE = 0.6;

function isParticle(word: ScriptWord, previousWord: ScriptWord | undefined): boolean {
  if (PARTICLE_KEYS.has(word.key)) return true;
  return SECOND_PARTICLE_KEYS.has(word.key) && PARTICLE_KEYS.has(previousWord?.key ?? "");
}

/** A full stop after such a word does not end a sentence. */
function isAbbreviation(word: ScriptWord): boolean {
  return isInitialLetter(word) || isTitle(word) || word.text === "St";
}

function trimWords(words: ScriptWord[], isKept: (word: ScriptWord) => boolean): ScriptWord[] {
  const keptFlags = words.map(isKept);
  return words.slice(keptFlags.indexOf(true), keptFlags.lastIndexOf(true) + 1);
}

/** Splits `words` before each word for which `startsGroup` is true. */
function groupWords(
  words: ScriptWord[],
  startsGroup: (word: ScriptWord, previousWord: ScriptWord) => boolean,
): ScriptWord[][] {
  const groups: ScriptWord[][] = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    if (!previousWord || startsGroup(word, previousWord)) groups.push([]);
    groups.at(-1)?.push(word);
  });
  return groups;
}

/** Returns the runs of capitalized words in prose that hold a word outside the word list. */
export function findNames(words: ScriptWord[], vocabulary: Vocabulary): ScriptWord[][] {
  function isNameWord(word: ScriptWord): boolean {
    if (!isCapitalized(word.text) || isTitle(word)) return false;
    if (isInitialLetter(word)) return word.text !== "I" && !(word.isInitial && word.text === "A");
    if (!vocabulary.isEveryday(word)) return true;
    const isUpperCase = word.text === word.text.toUpperCase();
    return !word.isInitial && !isUpperCase && !vocabulary.isAlwaysCapitalized(word);
  }

  const runWords = new Set(
    words.filter((word, index) => isNameWord(word) || isParticle(word, words[index - 1])),
  );
  return groupWords(words, (word, previousWord) => {
    const joinPattern = isAbbreviation(previousWord) ? /^\.? ?$/ : /^[ \-‐]?$/;
    return !runWords.has(word) || !runWords.has(previousWord) || !joinPattern.test(word.separator);
  })
    .map((run) => trimWords(run, isNameWord))
    .filter((run) => run.length <= MAX_TERM_WORD_COUNT)
    .filter((run) => run.some((word) => !isInitialLetter(word) && !vocabulary.isEveryday(word)));
}

/** True for one word, and for a few that are each capitalized or rare, as in `saoirse ronan`. */
function isTermEntry(entry: ScriptWord[], vocabulary: Vocabulary): boolean {
  if (entry.length > MAX_TERM_WORD_COUNT) return false;
  return (
    entry.length === 1 ||
    entry.every(
      (word, index) =>
        isCapitalized(word.text) ||
        !vocabulary.isEveryday(word) ||
        isParticle(word, entry[index - 1]) ||
        word.separator === "-",
    )
  );
}

/** Returns the words and names of a list, or nothing if `words` are prose. */
export function findListEntries(words: ScriptWord[], vocabulary: Vocabulary): ScriptWord[][] {
  const headings = new Set<ScriptWord>();
  for (const [index, word] of words.entries()) {
    const separator = words[index + 1]?.separator ?? "";
    if (!isAbbreviation(word) && SENTENCE_END_PATTERN.test(separator)) return [];
    if (/^:[ *]*\n/.test(separator)) headings.add(word);
  }

  const entries = groupWords(
    words,
    (word) => ENTRY_SEPARATOR_PATTERN.test(word.separator) || CONNECTOR_WORDS.has(word.text),
  )
    .filter((entry) => !entry.some((word) => headings.has(word)))
    .map((entry) => trimWords(entry, (word) => !isTitle(word) && !CONNECTOR_WORDS.has(word.text)))
    .filter((entry) => entry.length > 0);
  const termEntries = entries.filter((entry) => isTermEntry(entry, vocabulary));
  return termEntries.length >= entries.length * MIN_LIST_ENTRY_SHARE ? termEntries : [];
}
