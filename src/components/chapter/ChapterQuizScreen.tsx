import { useTranslation } from "react-i18next";

import { Quiz } from "@/components/quiz/Quiz";
import type { QuizScore } from "@/domain/quiz";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import { useReportSaveFailure } from "@/hooks/useToast";
import type { ScreenProps } from "@/navigation/routes";

import { ChapterExerciseScreen } from "./ChapterExerciseScreen";

export function ChapterQuizScreen({ route, navigation }: ScreenProps<"ChapterQuiz">) {
  const { chapterId } = route.params;
  const { t } = useTranslation();
  const { progress } = useAudiobookServices();
  const reportSaveFailure = useReportSaveFailure();

  function saveScore(quizScore: QuizScore): void {
    progress.updateProgress(chapterId, { quizScore }).catch(reportSaveFailure);
  }

  const vocabularyAction = {
    label: t("quiz.practiseWords"),
    onPress: () => navigation.replace("ChapterVocab", { chapterId }),
  };
  const doneAction = { label: t("common.done"), onPress: () => navigation.goBack() };

  return (
    <ChapterExerciseScreen
      chapterId={chapterId}
      renderExercise={(chapter, mediaUrl) => (
        <Quiz
          lesson={chapter}
          mediaUrl={mediaUrl}
          onSubmit={saveScore}
          nextAction={chapter.vocabulary.length > 0 ? vocabularyAction : doneAction}
        />
      )}
    />
  );
}
