import type { TimeRange } from "./transcript";

/** The sentence of the recording that answers a question. */
export type QuizEvidence = TimeRange & { text: string };

export type QuizQuestion = {
  prompt: string;
  options: string[];
  correctIndex: number;
  evidence: QuizEvidence | null;
};

export type QuizResult = { score: number; total: number };

/** `answers[i]` is the index of the option that was chosen for `questions[i]`. */
export function scoreQuiz(
  questions: readonly QuizQuestion[],
  answers: readonly number[],
): QuizResult {
  const correctQuestions = questions.filter(
    ({ correctIndex }, index) => answers[index] === correctIndex,
  );
  return { score: correctQuestions.length, total: questions.length };
}
