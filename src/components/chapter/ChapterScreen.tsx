import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";

import { BookTheme } from "@/components/book/BookTheme";
import { SourceSheet } from "@/components/playback/SourceSheet";
import { Screen } from "@/components/ui/Screen";
import { useOpenChapter } from "@/hooks/useAudiobooks";

import { ChapterBody } from "./ChapterBody";
import { ChapterControls } from "./ChapterControls";
import { ChapterHeader } from "./ChapterHeader";
import { SleepTimerSheet } from "./SleepTimerControls";
import { useQuizInvitation } from "./useQuizInvitation";

export function ChapterScreen() {
  const openChapter = useOpenChapter();
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState<"sleep" | "source" | null>(null);
  const closeSheet = () => setSheet(null);
  useQuizInvitation();
  if (!openChapter) return null;

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <BookTheme color={openChapter.book.color}>
        <Screen hasBottomInset={false}>
          <ChapterHeader book={openChapter.book} summary={openChapter.summary} />
          <ChapterBody openChapter={openChapter} onSourcePress={() => setSheet("source")} />
          <ChapterControls openChapter={openChapter} onSleepPress={() => setSheet("sleep")} />
        </Screen>
      </BookTheme>
      {sheet === "sleep" && <SleepTimerSheet onClose={closeSheet} />}
      {sheet === "source" && openChapter.chapter && (
        <SourceSheet source={openChapter.chapter.source} onClose={closeSheet} />
      )}
    </>
  );
}
