import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { QuizEvidence } from "@/domain/quiz";
import { getWordRange } from "@/domain/transcript";
import { usePauseOnBlur } from "@/hooks/playback/usePauseOnBlur";
import { usePlayer, usePlayerState } from "@/hooks/playback/usePlayer";
import { CORNER_RADIUS, MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { evidence: QuizEvidence; mediaUrl: string };

/** Shows the sentence that answers a question, and plays it from the recording. */
export function EvidenceCard({ evidence, mediaUrl }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const range = getWordRange(evidence);
  const player = usePlayer({ kind: "audio", url: mediaUrl, startMs: range.startMs });
  const isPlaying = usePlayerState(player, (state) => state.isPlaying);
  const hasFailed = usePlayerState(player, (state) => state.status === "error");
  usePauseOnBlur(player);

  function togglePlayback(): void {
    if (isPlaying) return player.pause();
    if (hasFailed) player.reload();
    void player.playRange(range);
  }

  return (
    <Touchable
      onPress={togglePlayback}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={[styles.playIcon, { backgroundColor: colors.primary }]}>
        <Icon name={isPlaying ? "stop" : "play"} size={20} color="onPrimary" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onPrimaryContainer">
          {t("quiz.hearAnswer")}
        </Text>
        <LeftToRight>
          <Text isTargetLanguage variant="label" weight="400" color="onPrimaryContainer">
            {evidence.text}
          </Text>
        </LeftToRight>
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
  playIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
  },
  texts: { flex: 1, gap: 2 },
});
