import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AccentMark } from "@/components/playback/AccentMark";
import { MediaBadge } from "@/components/playback/MediaBadge";
import { PlayerView } from "@/components/playback/PlayerView";
import { StageFrame } from "@/components/playback/StageFrame";
import { StageMessage } from "@/components/playback/StageMessage";
import { StallSpinner } from "@/components/playback/StallSpinner";
import { StoryThumbnail } from "@/components/stories/StoryThumbnail";
import { Button } from "@/components/ui/Button";
import type { Story } from "@/data/generated";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";

import { ShadowingPrompt } from "./ShadowingPrompt";

type Props = {
  story: Story;
  player: Player;
  hasLoaded: boolean;
  gapMs: number | null;
  onQuizPress: () => void;
};

export function StoryStage({ story, player, hasLoaded, gapMs, onQuizPress }: Props) {
  const { t } = useTranslation();
  const hasFailed = usePlayerState(player, (state) => state.status === "error");
  const hasEnded = usePlayerState(player, (state) => state.hasEnded);

  function retryPlayback(): void {
    player.reload();
    player.play();
  }

  function renderOverlay() {
    if (hasFailed) {
      return (
        <StageMessage message={t("stories.unplayable")}>
          <Button label={t("common.retry")} icon="refresh" size="small" onPress={retryPlayback} />
        </StageMessage>
      );
    }
    if (gapMs !== null) return <ShadowingPrompt durationMs={gapMs} />;
    if (hasEnded) {
      return (
        <StageMessage message={t("stories.ended")}>
          <Button label={t("stories.takeQuiz")} size="small" onPress={onQuizPress} />
        </StageMessage>
      );
    }
    return (
      <>
        {story.isSynthetic && (
          <View style={styles.syntheticMark}>
            <MediaBadge label={t("common.synthetic")} />
          </View>
        )}
        <StallSpinner player={player} />
      </>
    );
  }

  return (
    <StageFrame>
      {story.hasVideo && <PlayerView player={player} />}
      {(!story.hasVideo || !hasLoaded) && (
        <StoryThumbnail url={story.thumbnailUrl} style={StyleSheet.absoluteFill} />
      )}
      <AccentMark accent={story.accent} />
      {renderOverlay()}
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  // At the top, a label this long would cover the speaker's face.
  syntheticMark: { position: "absolute", bottom: 12, start: 12 },
});
