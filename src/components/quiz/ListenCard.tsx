import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlayDisc } from "@/components/playback/PlayDisc";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getWordRange, type TimeRange } from "@/domain/transcript";
import { usePauseOnBlur } from "@/hooks/playback/usePauseOnBlur";
import { usePlayer, usePlayerState } from "@/hooks/playback/usePlayer";
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { title: string; quote: string | null; mediaUrl: string; range: TimeRange };

/** Plays `range` of a recording, and quotes its words. */
export function ListenCard({ title, quote, mediaUrl, range }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playedRange = getWordRange(range);
  const player = usePlayer({ kind: "audio", url: mediaUrl, startMs: playedRange.startMs });
  const isPlaying = usePlayerState(player, (state) => state.isPlaying);
  const hasFailed = usePlayerState(player, (state) => state.status === "error");
  usePauseOnBlur(player);

  function togglePlayback(): void {
    if (isPlaying) return player.pause();
    if (hasFailed) player.reload();
    void player.playRange(playedRange);
  }

  return (
    <Touchable
      onPress={togglePlayback}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <PlayDisc icon={isPlaying ? "stop" : "play"} size={MIN_TOUCH_SIZE} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onPrimaryContainer">
          {title}
        </Text>
        {quote !== null && (
          <LeftToRight>
            <Text isTargetLanguage variant="label" weight="400" color="onPrimaryContainer">
              {quote}
            </Text>
          </LeftToRight>
        )}
        {hasFailed && (
          <Text variant="caption" color="danger">
            {t("quiz.audioFailed")}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 16,
    borderRadius: CORNER_RADIUS,
  },
  texts: { flex: 1, gap: 2 },
});
