import { useTranslation } from "react-i18next";

import { Quiz } from "@/components/quiz/Quiz";
import { useStoryProgressActions } from "@/hooks/useStoryProgress";
import type { ScreenProps } from "@/navigation/routes";

import { StoryLoader } from "./StoryLoader";

export function StoryQuizScreen({ route, navigation }: ScreenProps<"StoryQuiz">) {
  const { t } = useTranslation();
  const { storyId } = route.params;
  const { saveQuizScore } = useStoryProgressActions(storyId);
  const practiseWords = {
    label: t("quiz.practiseWords"),
    onPress: () => navigation.replace("StoryVocab", { storyId }),
  };
  const finishStory = { label: t("common.done"), onPress: () => navigation.popToTop() };

  return (
    <StoryLoader storyId={storyId}>
      {(story) => (
        <Quiz
          lesson={story}
          mediaUrl={story.videoUrl}
          onSubmit={saveQuizScore}
          nextAction={story.vocabulary.length > 0 ? practiseWords : finishStory}
        />
      )}
    </StoryLoader>
  );
}
