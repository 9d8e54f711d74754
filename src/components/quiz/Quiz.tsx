import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StepHeader } from "@/components/ui/StepHeader";
import type { Chapter } from "@/data/generated";
import { type QuizScore, scoreQuiz } from "@/domain/quiz";
import { playResultHaptic } from "@/utils/haptics";

import { QuestionView } from "./QuestionView";
import { QuizSummary } from "./QuizSummary";

type Props = {
  /** A story or a chapter. */
  lesson: Pick<Chapter, "title" | "quiz" | "transcript">;
  /** The lesson's recording: a remote or a local file. */
  mediaUrl: string;
  /** Called when the last question is answered, so that closing the screen loses no score. */
  onSubmit: (score: QuizScore) => void;
  /** The main button of the summary. */
  nextAction: { label: string; onPress: () => void };
};

/** The whole content of a `<Screen hasBottomInset={false}>`, header included. */
export function Quiz({ lesson, mediaUrl, onSubmit, nextAction }: Props) {
  const { t } = useTranslation();
  const { title, quiz: questions, transcript } = lesson;
  const [answers, setAnswers] = useState<number[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const question = questions[questionIndex];
  const chosenIndex = answers[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;

  function answerQuestion(optionIndex: number): void {
    if (chosenIndex !== undefined) return;
    const nextAnswers = [...answers, optionIndex];
    setAnswers(nextAnswers);
    playResultHaptic(optionIndex === question?.correctIndex);
    if (isLastQuestion) onSubmit(scoreQuiz(questions, nextAnswers));
  }

  function restartQuiz(): void {
    setAnswers([]);
    setQuestionIndex(0);
  }

  if (!question) {
    return (
      <>
        <ScreenHeader dismissal="close" />
        <QuizSummary title={title} questions={questions} answers={answers} />
        <BottomBar>
          <Button {...nextAction} />
          <Button variant="tonal" label={t("quiz.again")} onPress={restartQuiz} />
        </BottomBar>
      </>
    );
  }

  return (
    <>
      <StepHeader step={questionIndex + 1} stepCount={questions.length} />
      <QuestionView
        key={questionIndex}
        title={title}
        question={question}
        transcript={transcript}
        mediaUrl={mediaUrl}
        chosenIndex={chosenIndex}
        onAnswer={answerQuestion}
      />
      <BottomBar>
        <Button
          label={t(isLastQuestion ? "quiz.showScore" : "quiz.next")}
          isDisabled={chosenIndex === undefined}
          onPress={() => setQuestionIndex(questionIndex + 1)}
        />
      </BottomBar>
    </>
  );
}
