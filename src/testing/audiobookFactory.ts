import type { Audiobook, Chapter } from "@/data/generated";
import { createTranscript } from "@/domain/__tests__/transcriptFactory";
import { FakeChapterFileStore } from "@/services/audiobooks/__tests__/fakeChapterFileStore";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";

import { FakeApi } from "./fakeApi";
import { createTestServices, FakeClock } from "./testServices";

export const AUDIO_BYTES = 100_000;

const SOURCE = { title: "Emma", speaker: "Ada", license: "CC0 1.0", attribution: "", url: "" };

export function createChapter(index: number, overrides: Partial<Chapter> = {}): Chapter {
  const sentence = "The cellar was dark.";
  return {
    id: `emma-chapter-${index}`,
    bookId: "emma",
    index,
    title: `Part ${index}`,
    durationMs: 900_000,
    audioUrl: `https://media.test/emma-${index}.m4a`,
    audioBytes: AUDIO_BYTES,
    lang: "en",
    accent: "UK",
    isSynthetic: false,
    source: SOURCE,
    transcript: createTranscript([sentence, "Nobody spoke."]),
    quiz: [],
    vocab: ["cellar"],
    vocabulary: [
      { word: "cellar", ipa: "ˈsɛlə", meaning: "a basement", sentence, startMs: 900, endMs: 1300 },
    ],
    ...overrides,
  };
}

function createBook(chapters: Chapter[], overrides: Partial<Audiobook> = {}): Audiobook {
  return {
    id: "emma",
    title: "Emma",
    author: "Jane Austen",
    lang: "en",
    voice: "UK",
    coverUrl: "https://media.test/emma.jpg",
    color: "#0a5c6b",
    isRetold: false,
    isSynthetic: false,
    source: SOURCE,
    chapters,
    ...overrides,
  };
}

/** A phone on Wi-Fi, and a server with one book of `chapters`. */
export function createAudiobookFixture(chapters = [1, 2, 3, 4].map((n) => createChapter(n))) {
  const book = createBook(chapters);
  const api = new FakeApi({ "/audiobooks": [book] });
  const fileStore = new FakeChapterFileStore();
  for (const chapter of chapters) {
    api.routes[`/chapters/${chapter.id}`] = chapter;
    fileStore.bodies.set(chapter.audioUrl, "a".repeat(chapter.audioBytes));
  }
  const backend = new FakeMediaBackend();
  const clock = new FakeClock();
  const networkListeners = new Set<() => void>();
  let isOnWifi = true;

  function setWifi(value: boolean) {
    isOnWifi = value;
    networkListeners.forEach((listener) => listener());
  }

  function goOffline() {
    for (const path of Object.keys(api.routes)) delete api.routes[path];
    for (const { audioUrl } of chapters) backend.failingUrls.add(audioUrl);
    fileStore.bodies.clear();
    setWifi(false);
  }

  const services = createTestServices({
    chapterFileStore: fileStore,
    clock,
    httpAdapter: api.adapter,
    playback: createPlaybackService(backend),
    networkStatus: {
      isOnWifi: async () => isOnWifi,
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
  });
  return { api, backend, book, chapters, clock, fileStore, services, setWifi, goOffline };
}
