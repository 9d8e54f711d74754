import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAudiobookServices } from "@/hooks/useAudiobooks";
import { useShowToast } from "@/hooks/useToast";

import { useChapterExercises } from "./useChapterExercises";

/** The next chapter starts by itself, so a toast offers the quiz of the one that has ended. */
export function useQuizInvitation(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { store } = useAudiobookServices().session;
  const endedChapter = useStore(store, (state) => state.endedChapter);
  const [chapterEndedEarlier] = useState(endedChapter);
  const { openQuiz } = useChapterExercises(endedChapter);

  const showInvitation = useEffectEvent((title: string) => {
    const action = openQuiz && { label: t("quiz.title"), onPress: openQuiz };
    showToast({ message: t("library.chapterFinished", { title }), action });
  });

  useEffect(() => {
    if (endedChapter && endedChapter !== chapterEndedEarlier) showInvitation(endedChapter.title);
  }, [endedChapter, chapterEndedEarlier]);
}
