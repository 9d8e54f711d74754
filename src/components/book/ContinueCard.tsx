import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlayDisc } from "@/components/playback/PlayDisc";
import { Card } from "@/components/ui/Card";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ResumePoint } from "@/domain/bookProgress";

import { useChapterTitle } from "./useChapterTitle";
import { usePlayChapter } from "./usePlayChapter";

type Props = { resumePoint: ResumePoint; showsBookTitle?: boolean };

const PLAY_BUTTON_SIZE = 54;

export function ContinueCard({ resumePoint, showsBookTitle = false }: Props) {
  const { book, chapter, positionMs, playedAtMs } = resumePoint;
  const { t } = useTranslation();
  const playChapter = usePlayChapter();
  const action = t(playedAtMs === null ? "library.start" : "library.continue");
  const title = useChapterTitle(chapter);

  return (
    <Touchable
      aria-label={[action, book.title, title].join(", ")}
      onPress={() => playChapter(book, chapter)}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="eyebrow" color="textSecondary">
              {action}
            </Text>
            <Text variant="heading" isTargetLanguage numberOfLines={2}>
              {title}
            </Text>
            {showsBookTitle && (
              <Text variant="caption" color="textSecondary" isTargetLanguage numberOfLines={1}>
                {book.title}
              </Text>
            )}
          </View>
          <PlayDisc icon="play" size={PLAY_BUTTON_SIZE} />
        </View>
        <LeftToRight aria-hidden style={styles.timeline}>
          <ProgressBar fraction={positionMs / chapter.durationMs} label={title} />
          <View style={styles.times}>
            <Text variant="caption" color="textSecondary">
              {formatDuration(positionMs)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatDuration(chapter.durationMs)}
            </Text>
          </View>
        </LeftToRight>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingBottom: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1, alignItems: "flex-start", gap: 2 },
  timeline: { gap: 6 },
  times: { flexDirection: "row", justifyContent: "space-between" },
});
