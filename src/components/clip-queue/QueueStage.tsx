import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ClipStage } from "@/components/playback/ClipStage";
import { StageMessage } from "@/components/playback/StageMessage";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import { isClipItem, isSpeechItem } from "@/domain/queuePlan";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import type { ClipQueue } from "./useClipQueue";

type Props = { queue: ClipQueue };

export function QueueStage({ queue }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { item, state } = queue;
  const sentenceText = queue.entry?.sentenceText;
  const resumeQueue = () => queue.dispatch({ type: "resumed" });

  function renderMessage() {
    if (state.phase === "finished") {
      return (
        <StageMessage message={t("player.queue.finished")}>
          <Button
            size="small"
            icon="refresh"
            label={t("player.queue.playAgain")}
            onPress={resumeQueue}
          />
        </StageMessage>
      );
    }
    if (state.phase === "failed" || queue.isOffline) {
      return (
        <StageMessage message={t(queue.isOffline ? "common.offlineTitle" : "player.queue.failed")}>
          <Button
            size="small"
            icon="refresh"
            label={t("common.retry")}
            onPress={queue.isOffline ? queue.retryRequest : resumeQueue}
          />
        </StageMessage>
      );
    }
    if (state.phase === "gap" && !state.isPaused) {
      return (
        <StageMessage message={t("player.queue.yourTurn")}>
          {/* The subtitle holds only the last lines of a long sentence. */}
          <LeftToRight>
            <Text
              isTargetLanguage
              isCentered
              variant={sentenceText ? "heading" : "title"}
              color="highlight"
              numberOfLines={4}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {sentenceText ?? item?.term}
            </Text>
          </LeftToRight>
        </StageMessage>
      );
    }
    return null;
  }

  return (
    <ClipStage player={queue.player} players={queue.players} hit={queue.entry?.hit}>
      {item && !isClipItem(item) && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.audioItem,
            { backgroundColor: colors.primaryContainer },
          ]}
        >
          <Icon name="volume-high" size={56} color="onPrimaryContainer" />
          {(isSpeechItem(item) || item.isSynthetic) && (
            <Badge label={t("common.synthetic")} icon="hardware-chip-outline" />
          )}
        </View>
      )}
      {renderMessage()}
    </ClipStage>
  );
}

const styles = StyleSheet.create({
  audioItem: { alignItems: "center", justifyContent: "center", gap: 8 },
});
