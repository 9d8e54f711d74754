import { VocabularyPractice } from "@/components/quiz/VocabularyPractice";
import type { ScreenProps } from "@/navigation/routes";

import { ChapterExerciseScreen } from "./ChapterExerciseScreen";

export function ChapterVocabScreen({ route, navigation }: ScreenProps<"ChapterVocab">) {
  return (
    <ChapterExerciseScreen
      chapterId={route.params.chapterId}
      renderExercise={(chapter, mediaUrl) => (
        <VocabularyPractice
          lesson={chapter}
          mediaUrl={mediaUrl}
          onDone={() => navigation.goBack()}
        />
      )}
    />
  );
}
