import type { QuizScore } from "./quiz";

export const LEVELS = ["A1", "A2", "B1", "B2"] as const;
export type Level = (typeof LEVELS)[number];

export type StoryProgress = {
  /** A story is done once it has a score. */
  quizScore: QuizScore | null;
  knownWordCount: number;
  positionMs: number;
  playedAtMs: number;
};

export type ProgressByStoryId = ReadonlyMap<string, StoryProgress>;

/** Flesch's bands, each with its lowest score. */
const READING_EASE_BANDS = [
  { name: "veryEasy", minScore: 90 },
  { name: "easy", minScore: 80 },
  { name: "fairlyEasy", minScore: 70 },
  { name: "standard", minScore: 60 },
  { name: "fairlyHard", minScore: 50 },
] as const;

export type ReadingEaseBand = (typeof READING_EASE_BANDS)[number]["name"] | "hard";

export function getReadingEaseBand(score: number): ReadingEaseBand {
  return READING_EASE_BANDS.find(({ minScore }) => Math.round(score) >= minScore)?.name ?? "hard";
}

/**
 * Returns the story to offer first: the one that was played last, unless it is done; otherwise the
 * next one after it that is not. `stories` is in list order. An unlocked story has priority, so a
 * free user is offered the story that is open today.
 */
export function chooseFeaturedStory<Story extends { id: string }>(
  stories: readonly Story[],
  progressById: ProgressByStoryId,
  isLocked: (storyId: string) => boolean,
): Story | undefined {
  const playTimes = stories.map(({ id }) => progressById.get(id)?.playedAtMs ?? 0);
  const latestIndex = playTimes.indexOf(Math.max(...playTimes));
  const rotated = [...stories.slice(latestIndex), ...stories.slice(0, latestIndex)];
  const unlocked = rotated.filter(({ id }) => !isLocked(id));
  const candidates = unlocked.length > 0 ? unlocked : rotated;
  return candidates.find(({ id }) => !progressById.get(id)?.quizScore) ?? candidates[0];
}
