import type {
  GetDictionaryResponse,
  ListAudiobooksResponse,
  ListStoriesResponse,
  GetGuideResponse,
  ListGuidesResponse,
  SearchClipsResponse,
} from "@/data/generated";
import { ACCENTS, TARGET_LANGUAGES, type TargetLanguage } from "@/domain/languages";

type RecordOptions<Body> = {
  /** The mock API answers each request that has this URL's path and parameters. Default: `url`. */
  fixtureUrl?: string;
  /** Makes the request a POST. */
  requestBody?: unknown;
  /** Reduces the body before it is stored. */
  filterBody?: (body: Body) => Body;
  /** Cuts each array of the stored body to this length. */
  maxArrayLength?: number;
};

/** Requests `url` from the real API and stores the response's body under `operationId`. */
export type RecordResponse = <Body>(
  operationId: string,
  url: string,
  options?: RecordOptions<Body>,
) => Promise<Body>;

const WORDS: Record<TargetLanguage, string[]> = {
  en: ["schedule", "water", "hello", "thorough"],
  es: ["hola"],
  fr: ["bonjour"],
  de: ["hallo"],
};
const WORD_WITHOUT_CLIPS = "zzzzzzzzzz";
const RECORDED_DATE = "2027-01-01";

async function recordWord(record: RecordResponse, lang: TargetLanguage, word: string) {
  const searchUrl = `/search?lang=${lang}&q=${word}`;
  const { results } = await record<SearchClipsResponse>("searchClips", searchUrl);
  for (const accent of lang === "en" ? ACCENTS : []) {
    await record("searchClips", `${searchUrl}&accent=${accent}`);
    await record("getPronunciation", `/pronunciation/${lang}/${word}?accent=${accent}`);
  }
  await record("getPronunciation", `/pronunciation/${lang}/${word}`);
  for (const { clipId } of results) {
    await record("getClip", `/clips/${clipId}`);
  }
  for (let length = 1; length <= word.length; length++) {
    await record("getCompletions", `/completions?lang=${lang}&q=${word.slice(0, length)}`);
  }
}

async function recordDictionary(record: RecordResponse, lang: TargetLanguage) {
  const dictionaryUrl = `/dictionary?lang=${lang}`;
  const { letters } = await record<GetDictionaryResponse>("getDictionary", dictionaryUrl);
  for (const { letter } of letters) {
    let url: string | null = `${dictionaryUrl}&letter=${encodeURIComponent(letter)}`;
    while (url) {
      const page: GetDictionaryResponse = await record("getDictionary", url);
      url = page.next;
    }
  }
}

async function recordStories(record: RecordResponse, lang: TargetLanguage) {
  for (const { id } of await record<ListStoriesResponse>("listStories", `/stories?lang=${lang}`)) {
    await record("getStory", `/stories/${id}`);
  }
}

/** Keeps the guides' own sample clips. A clip that is cut from a story would have to be copied. */
function removeOtherClips(guide: GetGuideResponse): GetGuideResponse {
  const entries = guide.entries.map((entry) => {
    const hits = entry.hits.filter(({ clip }) => clip.source.id.startsWith("sample-guide-"));
    return { ...entry, hits, clipIds: hits.map(({ clipId }) => clipId) };
  });
  return { ...guide, entries };
}

async function recordGuides(record: RecordResponse, lang: TargetLanguage) {
  for (const { id } of await record<ListGuidesResponse>("listGuides", `/guides?lang=${lang}`)) {
    const { entries } = await record<GetGuideResponse>("getGuide", `/guides/${id}`, {
      filterBody: removeOtherClips,
    });
    for (const clipId of new Set(entries.flatMap((entry) => entry.clipIds))) {
      await record("getClip", `/clips/${clipId}`);
    }
  }
}

async function recordAudiobooks(record: RecordResponse) {
  for (const book of await record<ListAudiobooksResponse>("listAudiobooks", "/audiobooks")) {
    for (const { id } of book.chapters) {
      await record("getChapter", `/chapters/${id}`);
    }
  }
}

async function recordLanguage(record: RecordResponse, lang: TargetLanguage) {
  await recordStories(record, lang);
  await recordGuides(record, lang);
  await recordDictionary(record, lang);
  await record("getWordOfTheDay", `/word-of-the-day?lang=${lang}&date=${RECORDED_DATE}`, {
    fixtureUrl: `/word-of-the-day?lang=${lang}`,
  });
  await record("getCommonWords", `/common-words?lang=${lang}`, { maxArrayLength: 3000 });
  await record("lookUpTerms", "/pronunciations", {
    fixtureUrl: `/pronunciations?lang=${lang}`,
    requestBody: { lang, terms: WORDS[lang] },
  });
  for (const word of WORDS[lang]) {
    await recordWord(record, lang, word);
  }
}

/** Every request that the mock API can answer. */
export async function recordRequests(record: RecordResponse): Promise<void> {
  await record("getHealth", "/health");
  await recordAudiobooks(record);
  for (const lang of TARGET_LANGUAGES) {
    await recordLanguage(record, lang);
  }

  // Every other word gets these empty results.
  for (const [operationId, path] of [
    ["searchClips", "/search"],
    ["getCompletions", "/completions"],
    ["getSuggestions", "/suggestions"],
  ] as const) {
    await record(operationId, `${path}?lang=en&q=${WORD_WITHOUT_CLIPS}`, { fixtureUrl: path });
  }
}
