import { VocabularyPractice } from "@/components/quiz/VocabularyPractice";
import { useStoryProgressActions } from "@/hooks/useStoryProgress";
import type { ScreenProps } from "@/navigation/routes";

import { StoryLoader } from "./StoryLoader";

export function StoryVocabScreen({ route, navigation }: ScreenProps<"StoryVocab">) {
  const { storyId } = route.params;
  const { saveKnownWordCount } = useStoryProgressActions(storyId);

  return (
    <StoryLoader storyId={storyId}>
      {(story, progress) => (
        <VocabularyPractice
          lesson={story}
          mediaUrl={story.videoUrl}
          onKnownCountChange={saveKnownWordCount}
          // Before the quiz, the story is not finished, so its player is the next screen.
          onDone={() => (progress?.quizScore ? navigation.popToTop() : navigation.goBack())}
        />
      )}
    </StoryLoader>
  );
}
