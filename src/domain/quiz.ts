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
