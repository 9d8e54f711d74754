import { readFileSync } from "node:fs";
import path from "node:path";

import type {
  Guide,
  ListAudiobooksResponse,
  ListGuidesResponse,
  ListStoriesResponse,
  SearchPage,
  WordOfTheDay,
} from "@/data/generated";
import { TARGET_LANGUAGES, type TargetLanguage } from "@/domain/languages";
import type { Segment } from "@/domain/transcript";

import { REPOSITORY_ROOT } from "../scripts/lib/environment";
import type { FixtureRecorder } from "./FixtureRecorder";

/** The words that have a recorded pronunciation. */
const WORDS: Record<TargetLanguage, string[]> = {
  en: ["schedule", "water", "thorough", "comfortable", "hello"],
  es: ["hola", "gracias", "perro", "agua"],
  fr: ["bonjour", "merci", "croissant", "écureuil"],
  de: ["hallo", "danke", "Brötchen", "Eichhörnchen"],
};
const CLIP_DIRECTORIES = ["dev/samples/clips", "dev/samples/guide-clips"];
const OPENING_WORD_COUNT = 5;
const COMMON_WORD_COUNT = 3000;
const DAYS_IN_YEAR = 365;
const WORD_WITHOUT_CLIPS = "zzzzzzzzzz";

function readJson<Content>(...pathParts: string[]): Content {
  return JSON.parse(readFileSync(path.join(REPOSITORY_ROOT, ...pathParts), "utf8"));
}

/** The API has no list of clips, so each one is found by its opening words. */
async function recordClips(recorder: FixtureRecorder, directory: string) {
  const manifest = readJson<{ lang: string; transcript: string }[]>(directory, "manifest.json");
  for (const { lang, transcript } of manifest) {
    const { segments } = readJson<{ segments: Segment[] }>(directory, transcript);
    const openingTokens = segments.flatMap(({ tokens }) => tokens).slice(0, OPENING_WORD_COUNT);
    const query = new URLSearchParams({ lang, q: openingTokens.map(({ text }) => text).join(" ") });
    for (const { clipId } of (await recorder.fetchBody<SearchPage>(`/search?${query}`)).results) {
      await recorder.record("getClip", `/clips/${clipId}`);
    }
  }
}

async function recordPronunciations(
  recorder: FixtureRecorder,
  lang: TargetLanguage,
  words: string[],
) {
  for (const word of words) {
    for (const query of lang === "en" ? ["", "?accent=UK", "?accent=AU"] : [""]) {
      await recorder.record("getPronunciation", `/pronunciation/${lang}/${word}${query}`);
    }
  }
  await recorder.record("lookUpTerms", "/pronunciations", {
    fixtureUrl: `/pronunciations?lang=${lang}`,
    requestBody: { lang, terms: words },
  });
}

/** Records the first word of a year whose clip the mock API can serve, and returns that word. */
async function recordWordOfTheDay(recorder: FixtureRecorder, lang: TargetLanguage) {
  const fixtureUrl = `/word-of-the-day?lang=${lang}`;
  for (let day = 1; day <= DAYS_IN_YEAR; day++) {
    const date = new Date(Date.UTC(2027, 0, day)).toISOString().slice(0, 10);
    const url = `${fixtureUrl}&date=${date}`;
    const { result } = await recorder.record<WordOfTheDay>("getWordOfTheDay", url, { fixtureUrl });
    if (result?.bestHit) return result.word;
  }
  throw new Error(`No word of the day for lang ${lang} has a sample clip`);
}

async function recordStories(recorder: FixtureRecorder, lang: TargetLanguage) {
  const stories = await recorder.record<ListStoriesResponse>(
    "listStories",
    `/stories?lang=${lang}`,
  );
  for (const { id } of stories) {
    await recorder.record("getStory", `/stories/${id}`);
  }
}

/** Makes `clipIds` agree with `hits`, from which the recorder has removed some. */
function updateClipIds(guide: Guide): Guide {
  const entries = guide.entries.map((entry) => ({
    ...entry,
    clipIds: entry.hits.map(({ clipId }) => clipId),
  }));
  return { ...guide, entries };
}

async function recordGuides(recorder: FixtureRecorder, lang: TargetLanguage) {
  const guides = await recorder.record<ListGuidesResponse>("listGuides", `/guides?lang=${lang}`);
  for (const { id } of guides) {
    await recorder.record("getGuide", `/guides/${id}`, { transformBody: updateClipIds });
  }
}

async function recordAudiobooks(recorder: FixtureRecorder) {
  const books = await recorder.record<ListAudiobooksResponse>("listAudiobooks", "/audiobooks");
  for (const { id } of books.flatMap((book) => book.chapters)) {
    await recorder.record("getChapter", `/chapters/${id}`);
  }
}

/** Records every response that the mock API does not derive from the clips. */
export async function recordRequests(recorder: FixtureRecorder): Promise<void> {
  await recorder.record("getHealth", "/health");
  await recorder.record("getSuggestions", `/suggestions?lang=en&q=${WORD_WITHOUT_CLIPS}`, {
    fixtureUrl: "/suggestions",
  });
  await recordAudiobooks(recorder);
  for (const directory of CLIP_DIRECTORIES) {
    await recordClips(recorder, directory);
  }
  for (const lang of TARGET_LANGUAGES) {
    await recordStories(recorder, lang);
    await recordGuides(recorder, lang);
    const wordOfTheDay = await recordWordOfTheDay(recorder, lang);
    await recordPronunciations(recorder, lang, [...WORDS[lang], wordOfTheDay]);
    await recorder.record("getCommonWords", `/common-words?lang=${lang}`, {
      maxArrayLength: COMMON_WORD_COUNT,
    });
  }
}
