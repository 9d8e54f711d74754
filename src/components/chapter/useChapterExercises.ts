import type { Chapter } from "@/data/generated";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import { useAppNavigation } from "@/navigation/routes";

/** An action is absent if the chapter is too short to have that exercise, or has not loaded. */
type ExerciseActions = { openQuiz?: () => void; openVocabulary?: () => void };

/** Both actions pause the chapter, since the exercises play audio of their own. */
export function useChapterExercises(chapter: Chapter | null): ExerciseActions {
  const navigation = useAppNavigation();
  const { player } = useAudiobookServices().session;
  if (!chapter) return {};

  const createAction = (screenName: "ChapterQuiz" | "ChapterVocab") => () => {
    player.pause();
    navigation.navigate(screenName, { chapterId: chapter.id });
  };

  return {
    openQuiz: chapter.quiz.length > 0 ? createAction("ChapterQuiz") : undefined,
    openVocabulary: chapter.vocabulary.length > 0 ? createAction("ChapterVocab") : undefined,
  };
}
