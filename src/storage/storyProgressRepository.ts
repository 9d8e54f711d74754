import type { QuizScore } from "@/domain/quiz";
import type { StoryProgress } from "@/domain/stories";

import type { Database } from "./database";

type Row = {
  story_id: string;
  completed: number;
  quiz_score: number;
  quiz_total: number;
  vocab_known: number;
  position_ms: number;
  played_at_ms: number;
};

export async function readStoryProgress(database: Database): Promise<Map<string, StoryProgress>> {
  const rows = await database.readRows<Row>("SELECT * FROM story_progress");
  return new Map(rows.map((row) => [row.story_id, parseRow(row)]));
}

export function saveStoryPosition(
  database: Database,
  storyId: string,
  positionMs: number,
  nowMs: number,
): Promise<void> {
  return database.runStatement(
    `INSERT INTO story_progress (story_id, position_ms, played_at_ms) VALUES (?, ?, ?)
     ON CONFLICT (story_id) DO UPDATE
     SET position_ms = excluded.position_ms, played_at_ms = excluded.played_at_ms`,
    [storyId, positionMs, nowMs],
  );
}

/** Marks the story as completed. The latest attempt replaces an earlier score. */
export function saveStoryQuizScore(
  database: Database,
  storyId: string,
  { correctCount, questionCount }: QuizScore,
): Promise<void> {
  return database.runStatement(
    `INSERT INTO story_progress (story_id, completed, quiz_score, quiz_total) VALUES (?, 1, ?, ?)
     ON CONFLICT (story_id) DO UPDATE
     SET completed = 1, quiz_score = excluded.quiz_score, quiz_total = excluded.quiz_total`,
    [storyId, correctCount, questionCount],
  );
}

export function saveStoryKnownWordCount(
  database: Database,
  storyId: string,
  knownWordCount: number,
): Promise<void> {
  return database.runStatement(
    `INSERT INTO story_progress (story_id, vocab_known) VALUES (?, ?)
     ON CONFLICT (story_id) DO UPDATE SET vocab_known = excluded.vocab_known`,
    [storyId, knownWordCount],
  );
}

function parseRow(row: Row): StoryProgress {
  return {
    quizScore: row.completed
      ? { correctCount: row.quiz_score, questionCount: row.quiz_total }
      : null,
    knownWordCount: row.vocab_known,
    positionMs: row.position_ms,
    playedAtMs: row.played_at_ms,
  };
}
