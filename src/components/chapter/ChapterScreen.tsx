import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { BookTheme } from "@/components/book/BookTheme";
import { SourceSheet } from "@/components/playback/SourceSheet";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import { useAudiobookServices, useOpenChapter } from "@/hooks/useAudiobooks";
import { useShowToast } from "@/hooks/useToast";
import type { OpenChapter } from "@/services/audiobooks/chapterSession";

import { ChapterControls } from "./ChapterControls";
import { ChapterHeader } from "./ChapterHeader";
import { ChapterText } from "./ChapterText";
import { SleepTimerSheet } from "./SleepTimerControls";
import { useChapterExercises } from "./useChapterExercises";

export function ChapterScreen() {
  const current = useOpenChapter();
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState<"sleep" | "source" | null>(null);
  const closeSheet = () => setSheet(null);
  useQuizInvitation();
  if (!current) return null;

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <BookTheme color={current.book.color}>
        <Screen hasBottomInset={false}>
          <ChapterHeader book={current.book} summary={current.summary} />
          <ChapterBody current={current} onSourcePress={() => setSheet("source")} />
          <ChapterControls current={current} onSleepPress={() => setSheet("sleep")} />
        </Screen>
      </BookTheme>
      {sheet === "sleep" && <SleepTimerSheet onClose={closeSheet} />}
      {sheet === "source" && current.chapter && (
        <SourceSheet source={current.chapter.source} onClose={closeSheet} />
      )}
    </>
  );
}

type BodyProps = { current: OpenChapter; onSourcePress: () => void };

function ChapterBody({ current: { book, summary, status, chapter }, onSourcePress }: BodyProps) {
  const { t } = useTranslation();
  const { session } = useAudiobookServices();
  const hasAudioFailed = usePlayerState(session.player, (state) => state.status === "error");

  if (chapter && !hasAudioFailed) {
    return <ChapterText key={chapter.id} chapter={chapter} onSourcePress={onSourcePress} />;
  }
  return (
    <ScrollBody>
      {status === "loading" ? (
        <SkeletonList rowCount={9} rowHeight={26} />
      ) : (
        <StateView
          icon="cloud-offline-outline"
          title={t("common.offlineTitle")}
          message={t("library.chapterUnavailable")}
        >
          <Button
            label={t("common.retry")}
            icon="refresh"
            onPress={() => void session.play(book, summary)}
          />
        </StateView>
      )}
    </ScrollBody>
  );
}

/** The next chapter starts by itself, so a toast offers the quiz of the one that has ended. */
function useQuizInvitation(): void {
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
