import formatDuration from "format-duration";
import type { TFunction } from "i18next";

import type { StorySummary } from "@/data/generated";
import { getReadingEaseBand, type StoryProgress } from "@/domain/stories";

export function formatTempo(t: TFunction, { durationMs, wpm }: StorySummary): string {
  return t("stories.durationAndTempo", { duration: formatDuration(durationMs), wpm });
}

export function formatReadingEase(t: TFunction, { readingEase }: StorySummary): string {
  return t("stories.bandAndScore", {
    band: t(`stories.easeBands.${getReadingEaseBand(readingEase)}`),
    score: Math.round(readingEase),
  });
}

/** Returns all that a story's card shows, for screen readers. */
export function describeStory(
  t: TFunction,
  story: StorySummary,
  progress: StoryProgress | undefined,
  isLocked: boolean,
): string {
  return [
    story.title,
    story.level,
    formatTempo(t, story),
    formatReadingEase(t, story),
    progress?.quizScore && t("stories.doneLabel", progress.quizScore),
    isLocked && t("common.locked"),
  ]
    .filter(Boolean)
    .join(", ");
}
