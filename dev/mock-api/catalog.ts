// Answers search, completions and A–Z from the recorded clips, so that every word in them is found.
import type { Clip, DictionaryPage, Hit, SearchPage, WordCount } from "@/data/generated";
import { ACCENTS } from "@/domain/languages";
import { normalizePhrase, normalizeWord } from "@/domain/normalization";
import { findTermTokens } from "@/domain/termMatching";
import type { Token } from "@/domain/transcript";

const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
const MAX_COMPLETION_COUNT = 6;

function listTokens(clip: Clip): Token[] {
  return clip.transcript.flatMap((segment) => segment.tokens);
}

function findFirstHit(clip: Clip, term: string): Hit | undefined {
  const tokens = [...findTermTokens(clip.transcript, term)].slice(0, normalizePhrase(term).length);
  const [firstToken] = tokens;
  return (
    firstToken && {
      clipId: clip.id,
      term,
      startMs: firstToken.startMs,
      endMs: tokens.at(-1)!.endMs,
      tokenIndex: listTokens(clip).indexOf(firstToken),
      tokenCount: tokens.length,
      isVerified: clip.verified,
      phonemes: [],
      clip,
    }
  );
}

/** Returns each word of `clips` that starts with `prefix`, in alphabetical order. */
function listWords(clips: Clip[], prefix: string): WordCount[] {
  const normalizedPrefix = normalizeWord(prefix);
  const wordsByNorm = new Map<string, WordCount>();
  for (const clip of clips) {
    for (const [norm, word] of new Map(listTokens(clip).map(({ norm, text }) => [norm, text]))) {
      if (!norm.startsWith(normalizedPrefix)) continue;
      wordsByNorm.set(norm, { word, clipCount: (wordsByNorm.get(norm)?.clipCount ?? 0) + 1 });
    }
  }
  return [...wordsByNorm.values()].sort((first, second) => first.word.localeCompare(second.word));
}

function createSinglePage<Result>(results: Result[]) {
  return { count: results.length, next: null, previous: null, results };
}

function filterByAccent(clips: Clip[], accent: string | undefined): Clip[] {
  return clips.filter((clip) => accent === undefined || clip.accent === accent);
}

export function searchClips(clips: Clip[], term: string, accent: string | undefined): SearchPage {
  const findHits = (hitAccent: string | undefined) =>
    filterByAccent(clips, hitAccent).flatMap((clip) => findFirstHit(clip, term) ?? []);
  const hits = findHits(accent);
  const otherAccents = (hits.length > 0 ? [] : ACCENTS)
    .map((otherAccent) => ({ accent: otherAccent, count: findHits(otherAccent).length }))
    .filter(({ count }) => count > 0);
  return { ...createSinglePage(hits), isCountCapped: false, otherAccents };
}

export function listCompletions(clips: Clip[], prefix: string, accent: string | undefined) {
  return listWords(filterByAccent(clips, accent), prefix).slice(0, MAX_COMPLETION_COUNT);
}

export function getDictionaryPage(clips: Clip[], selectedLetter: string): DictionaryPage {
  const letters = LETTERS.map((letter) => ({ letter, wordCount: listWords(clips, letter).length }));
  return { ...createSinglePage(listWords(clips, selectedLetter)), letters };
}
