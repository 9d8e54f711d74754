import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookCover } from "@/components/book/BookCover";
import { BookTheme } from "@/components/book/BookTheme";
import { useChapterTitle } from "@/components/book/useChapterTitle";
import { IconButton } from "@/components/ui/IconButton";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import { useAudiobookServices, useOpenChapter } from "@/hooks/useAudiobooks";
import { useAppNavigation } from "@/navigation/routes";
import type { OpenChapter } from "@/services/audiobooks/chapterSession";
import { MAX_CONTENT_WIDTH } from "@/theme/metrics";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

const COVER_WIDTH = 30;

/** The open chapter, as a bar. It draws nothing while no chapter is open. */
export function MiniPlayer() {
  const openChapter = useOpenChapter();
  if (!openChapter) return null;

  return (
    <BookTheme color={openChapter.book.color}>
      <MiniPlayerBar {...openChapter} />
    </BookTheme>
  );
}

function MiniPlayerBar({ book, summary, status }: OpenChapter) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { session } = useAudiobookServices();
  const isPlaying = usePlayerState(session.player, (state) => state.isPlaying);
  const hasFailed = usePlayerState(session.player, (state) => state.status === "error");
  const percent = usePlayerState(session.player, ({ positionMs }) =>
    status === "ready" ? Math.round((100 * positionMs) / summary.durationMs) : 0,
  );
  const title = useChapterTitle(summary);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE };

  return (
    <View testID="mini-player" style={styles.container}>
      <View style={[styles.bar, { backgroundColor: book.color }]}>
        <View style={styles.row}>
          <Touchable
            aria-label={t("library.openPlayer", { title })}
            onPress={() => navigation.navigate("Chapter")}
            style={styles.summary}
          >
            <BookCover book={book} width={COVER_WIDTH} />
            <View style={styles.texts}>
              <Text variant="label" isTargetLanguage {...textProps} style={styles.text}>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary" {...textProps} style={styles.text}>
                {hasFailed || status === "unavailable" ? t("common.offlineTitle") : book.title}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon={isPlaying ? "pause" : "play"}
            label={t(isPlaying ? "player.pause" : "player.play")}
            size={48}
            isDisabled={status === "loading"}
            onPress={() => session.togglePlayback()}
          />
          <IconButton
            icon="close"
            label={t("library.closePlayer")}
            onPress={() => session.close()}
          />
        </View>
        <LeftToRight>
          <ProgressBar fraction={percent / 100} label={t("player.timeline")} style={styles.track} />
        </LeftToRight>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingHorizontal: 8, paddingBottom: 6 },
  bar: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, borderRadius: 14 },
  row: { flexDirection: "row", alignItems: "center", paddingEnd: 4 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 8,
    paddingBottom: 6,
  },
  texts: { flex: 1, alignItems: "flex-start" },
  text: { maxWidth: "100%" },
  track: { height: 3, marginHorizontal: 8, marginBottom: 6 },
});
