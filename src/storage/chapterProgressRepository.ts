import type { ChapterProgress, ProgressByChapterId } from "@/domain/bookProgress";

import type { Database } from "./database";

type ProgressRow = {
  chapterId: string;
  positionMs: number;
  isFinished: number;
  playedAtMs: number;
  correctCount: number | null;
  questionCount: number | null;
};

export async function readChapterProgress(database: Database): Promise<ProgressByChapterId> {
  const rows = await database.readRows<ProgressRow>(
    `SELECT chapter_id AS chapterId, position_ms AS positionMs, is_finished AS isFinished,
       played_at_ms AS playedAtMs, quiz_correct_count AS correctCount,
       quiz_question_count AS questionCount
     FROM chapter_progress`,
  );
  return Object.fromEntries(rows.map((row) => [row.chapterId, parseProgressRow(row)]));
}

export function writeChapterProgress(
  database: Database,
  chapterId: string,
  { positionMs, isFinished, playedAtMs, quizScore }: ChapterProgress,
): Promise<void> {
  return database.runStatement(
    "INSERT OR REPLACE INTO chapter_progress VALUES (?, ?, ?, ?, ?, ?)",
    [
      chapterId,
      Math.round(positionMs),
      Number(isFinished),
      playedAtMs,
      quizScore?.correctCount ?? null,
      quizScore?.questionCount ?? null,
    ],
  );
}

function parseProgressRow(row: ProgressRow): ChapterProgress {
  const { positionMs, playedAtMs, correctCount, questionCount } = row;
  const hasScore = correctCount !== null && questionCount !== null;
  return {
    positionMs,
    isFinished: row.isFinished === 1,
    playedAtMs,
    quizScore: hasScore ? { correctCount, questionCount } : null,
  };
}
