import type { Audiobook, ChapterSummary } from "@/data/generated";

import type { QuizScore } from "./quiz";

export type ChapterProgress = {
  /** Where playback resumes. It returns to 0 when the chapter ends. */
  positionMs: number;
  isFinished: boolean;
  playedAtMs: number;
  quizScore: QuizScore | null;
};

export type ProgressByChapterId = Partial<Record<string, ChapterProgress>>;

export type ResumePoint = {
  book: Audiobook;
  chapter: ChapterSummary;
  positionMs: number;
  /** `null` for a book that has not been started. */
  playedAtMs: number | null;
};

export const NO_PROGRESS: ChapterProgress = {
  positionMs: 0,
  isFinished: false,
  playedAtMs: 0,
  quizScore: null,
};

export function formatChapterTitle({ index, title }: ChapterSummary): string {
  return `${index}. ${title}`;
}

/** Returns the chapter `offset` positions after `chapterId`, if the book has one. */
export function getAdjacentChapter(
  { chapters }: Audiobook,
  chapterId: string,
  offset: number,
): ChapterSummary | undefined {
  return chapters[chapters.findIndex(({ id }) => id === chapterId) + offset];
}

/** Returns up to `count` chapters that follow `chapterId`. */
export function listUpcomingChapters(
  { chapters }: Audiobook,
  chapterId: string,
  count: number,
): ChapterSummary[] {
  const startIndex = chapters.findIndex(({ id }) => id === chapterId) + 1;
  return chapters.slice(startIndex, startIndex + count);
}

/** Returns the chapter played last or, once that has ended, the one after it. */
export function getResumePoint(book: Audiobook, progress: ProgressByChapterId): ResumePoint {
  const getProgress = ({ id }: ChapterSummary) => progress[id] ?? NO_PROGRESS;
  const latestChapter = book.chapters.reduce((latest, chapter) =>
    getProgress(chapter).playedAtMs > getProgress(latest).playedAtMs ? chapter : latest,
  );
  const { isFinished, positionMs, playedAtMs } = getProgress(latestChapter);
  const hasEnded = isFinished && positionMs === 0;
  const chapter = hasEnded
    ? (getAdjacentChapter(book, latestChapter.id, 1) ?? book.chapters[0]!)
    : latestChapter;
  return {
    book,
    chapter,
    positionMs: getProgress(chapter).positionMs,
    playedAtMs: playedAtMs || null,
  };
}

/** Returns the resume point of the book played last, or the start of the first book. */
export function getLatestResumePoint(
  books: readonly Audiobook[],
  progress: ProgressByChapterId,
): ResumePoint | undefined {
  return books
    .map((book) => getResumePoint(book, progress))
    .sort((first, second) => (second.playedAtMs ?? 0) - (first.playedAtMs ?? 0))[0];
}

export function getBookDurationMs({ chapters }: Audiobook): number {
  return chapters.reduce((sum, { durationMs }) => sum + durationMs, 0);
}

/** Returns the share of the book that has been heard, from 0 to 1. */
export function getHeardFraction(book: Audiobook, progress: ProgressByChapterId): number {
  const heardMs = book.chapters.reduce((sum, { id, durationMs }) => {
    const { isFinished, positionMs } = progress[id] ?? NO_PROGRESS;
    return sum + (isFinished ? durationMs : Math.min(positionMs, durationMs));
  }, 0);
  return heardMs / getBookDurationMs(book);
}
