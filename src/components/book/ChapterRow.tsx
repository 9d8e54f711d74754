import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Audiobook, ChapterSummary } from "@/data/generated";
import { NO_PROGRESS } from "@/domain/bookProgress";
import { useAudiobookServices, useOpenChapter } from "@/hooks/useAudiobooks";

import { CacheButton } from "./CacheButton";
import { useChapterTitle } from "./useChapterTitle";
import { usePlayChapter } from "./usePlayChapter";

type Props = { book: Audiobook; chapter: ChapterSummary };

export function ChapterRow({ book, chapter }: Props) {
  const { t } = useTranslation();
  const playChapter = usePlayChapter();
  const isOpen = useOpenChapter()?.summary.id === chapter.id;
  const { positionMs, isFinished, quizScore } = useStore(
    useAudiobookServices().progress.store,
    (progress) => progress[chapter.id] ?? NO_PROGRESS,
  );
  const title = useChapterTitle(chapter);
  const time = formatDuration(Math.max(chapter.durationMs - (isFinished ? 0 : positionMs), 0));
  const details = [
    positionMs > 0 && !isFinished ? t("library.timeLeft", { time }) : time,
    ...(isFinished ? [t("library.finished")] : []),
    ...(quizScore ? [t("library.quizScore", quizScore)] : []),
  ];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, ...details].join(", ")}
        onPress={() => playChapter(book, chapter)}
        style={styles.texts}
      >
        <Text variant="bodyStrong" color={isOpen ? "primary" : "text"} isTargetLanguage>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details.join(" · ")}
        </Text>
      </Touchable>
      <CacheButton key={chapter.id} chapter={chapter} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  texts: { flex: 1, alignItems: "flex-start", gap: 2, paddingStart: 16, paddingVertical: 12 },
});
