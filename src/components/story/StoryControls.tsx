import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CompareSentenceButton } from "@/components/compare/CompareSentenceButton";
import { Scrubber } from "@/components/playback/Scrubber";
import { SpeedButton } from "@/components/playback/SpeedButton";
import { TransportControls } from "@/components/playback/TransportControls";
import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import type { Story } from "@/data/generated";
import { findSegmentIndex, getSentenceRange } from "@/domain/transcript";
import { useKeepAwake } from "@/hooks/playback/useKeepAwake";
import { usePlaybackSpeed } from "@/hooks/playback/usePlaybackSpeed";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";

import { ShadowingSwitch } from "./ShadowingSwitch";
import type { Shadowing } from "./useShadowing";

type Props = {
  story: Story;
  player: Player;
  shadowing: Shadowing;
  /** Without it the quiz button is disabled. */
  onQuizPress: (() => void) | undefined;
};

export function StoryControls({ story, player, shadowing, onQuizPress }: Props) {
  const { t } = useTranslation();
  const { transcript, durationMs } = story;
  const speed = usePlaybackSpeed(player, "story");
  const isPlaying = usePlayerState(player, (state) => state.isPlaying);
  const sentenceIndex = usePlayerState(player, (state) =>
    findSegmentIndex(transcript, state.positionMs),
  );
  const isInGap = shadowing.gapMs !== null;
  const hasNextSentence = sentenceIndex + 1 < transcript.length;
  useKeepAwake(isPlaying || isInGap);

  function playSentence(index: number): void {
    player.playFrom(getSentenceRange(transcript, index).startMs);
  }

  return (
    <BottomBar isRaised style={styles.bar}>
      <View style={styles.practiceTools}>
        <ShadowingSwitch isEnabled={shadowing.isEnabled} onChange={shadowing.setEnabled} />
        <Button
          label={t("quiz.title")}
          variant="tonal"
          size="small"
          isDisabled={!onQuizPress}
          onPress={() => onQuizPress?.()}
          trailingIcon="chevron-forward"
        />
      </View>
      <Scrubber player={player} durationMs={durationMs} />
      <TransportControls
        isPlaying={isPlaying || isInGap}
        onTogglePlayback={() => (isInGap ? shadowing.cancelGap() : player.togglePlayback())}
        previous={{
          label: t("stories.previousSentence"),
          onPress: () => playSentence(Math.max(sentenceIndex - 1, 0)),
        }}
        next={{
          label: t("stories.nextSentence"),
          onPress: hasNextSentence ? () => playSentence(sentenceIndex + 1) : undefined,
        }}
        leading={<SpeedButton {...speed} />}
        trailing={
          <CompareSentenceButton
            player={player}
            segments={transcript}
            lang={story.lang}
            mediaUrl={story.videoUrl}
            isSynthetic={story.isSynthetic}
          />
        }
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingTop: 8 },
  practiceTools: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: 6,
  },
});
