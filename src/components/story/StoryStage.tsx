import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PlayerView } from "@/components/playback/PlayerView";
import { StageFrame } from "@/components/playback/StageFrame";
import { StageMarks } from "@/components/playback/StageMarks";
import { StageMessage } from "@/components/playback/StageMessage";
import { StallSpinner } from "@/components/playback/StallSpinner";
import { StoryThumbnail } from "@/components/stories/StoryThumbnail";
import { Button } from "@/components/ui/Button";
import type { Story } from "@/data/generated";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";

import { ShadowingPrompt } from "./ShadowingPrompt";

type Props = { story: Story; player: Player; gapMs: number | null; onQuizPress: () => void };

export function StoryStage({ story, player, gapMs, onQuizPress }: Props) {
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
    return <StallSpinner player={player} />;
  }

  return (
    <StageFrame>
      {story.hasVideo ? (
        <PlayerView player={player} />
      ) : (
        <StoryThumbnail url={story.thumbnailUrl} style={StyleSheet.absoluteFill} />
      )}
      <StageMarks accent={story.accent} isSynthetic={story.isSynthetic} />
      {renderOverlay()}
    </StageFrame>
  );
}
