import type { Question, Story } from "@/data/generated";
import { createTranscript } from "@/domain/__tests__/transcriptFactory";

/** The sentences last from 500 to 1700, 2200 to 3800 and 4300 to 5100 ms. */
const TRANSCRIPT = createTranscript([
  "Nora came late.",
  "She opened her suitcase.",
  "Wrong shoes!",
]);

export function createQuestion(overrides: Partial<Question> = {}): Question {
  return {
    prompt: "What did Nora open?",
    options: ["A door", "Her suitcase"],
    correctIndex: 1,
    questionKind: "authored",
    excerpt: null,
    startMs: 2200,
    endMs: 3800,
    ...overrides,
  };
}

export function createStory(id: string, overrides: Partial<Story> = {}): Story {
  return {
    id,
    title: `Story ${id}`,
    durationMs: 5500,
    lang: "en",
    accent: "US",
    isSynthetic: true,
    level: "A1",
    thumbnailUrl: `https://media.test/${id}.jpg`,
    videoUrl: `https://media.test/${id}.mp4`,
    hasVideo: true,
    wpm: 150,
    readingEase: 95.4,
    source: { title: id, speaker: "Juniper", license: "CC0 1.0", attribution: "", url: "" },
    transcript: TRANSCRIPT,
    quiz: [createQuestion()],
    vocab: ["suitcase"],
    vocabulary: [
      {
        word: "suitcase",
        ipa: "ˈsutˌkeɪs",
        meaning: "a bag for travelling",
        sentence: "She opened her suitcase.",
        startMs: 3400,
        endMs: 3800,
      },
    ],
    insights: {
      wordCount: 9,
      wordsPerSentence: 3,
      everydayWordShare: 0.875,
      hardestWords: ["suitcase"],
    },
    ...overrides,
  };
}
