import type { Segment, TimeRange } from "./transcript";

export type QuizScore = { correctCount: number; questionCount: number };

/** `answers[i]` is the index of the option that was chosen for `questions[i]`. */
export function scoreQuiz(
  questions: readonly { correctIndex: number }[],
  answers: readonly number[],
): QuizScore {
  const correctQuestions = questions.filter(
    ({ correctIndex }, index) => answers[index] === correctIndex,
  );
  return { correctCount: correctQuestions.length, questionCount: questions.length };
}

/** Returns the text of the sentences that overlap `range`. */
export function quoteTranscript(segments: readonly Segment[], range: TimeRange): string {
  return segments
    .filter(({ startMs, endMs }) => startMs < range.endMs && endMs > range.startMs)
    .map((segment) => segment.text)
    .join(" ");
}
