import type { QuizScore } from "@/domain/quiz";
import type { ProgressByStoryId } from "@/domain/stories";
import { useServices } from "@/services/ServicesContext";
import {
  readStoryProgress,
  saveStoryKnownWordCount,
  saveStoryPosition,
  saveStoryQuizScore,
} from "@/storage/storyProgressRepository";

import { useLocalQuery, useLocalWrite } from "./useLocalData";

const QUERY_KEY = ["storyProgress"];
const NO_PROGRESS: ProgressByStoryId = new Map();

/** Returns `undefined` while loading. A failed read gives no progress, so stories still play. */
export function useStoryProgress(): ProgressByStoryId | undefined {
  const { data, isError } = useLocalQuery(QUERY_KEY, readStoryProgress);
  return data ?? (isError ? NO_PROGRESS : undefined);
}

export function useStoryProgressActions(storyId: string) {
  const { clock } = useServices();
  const write = useLocalWrite(QUERY_KEY);

  return {
    savePosition: (positionMs: number) =>
      void write((database) => saveStoryPosition(database, storyId, positionMs, clock.getNowMs())),
    saveQuizScore: (score: QuizScore) =>
      void write((database) => saveStoryQuizScore(database, storyId, score)),
    saveKnownWordCount: (count: number) =>
      void write((database) => saveStoryKnownWordCount(database, storyId, count)),
  };
}
