import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SpeedButton } from "@/components/playback/SpeedButton";
import { TransportControls } from "@/components/playback/TransportControls";
import { BottomBar } from "@/components/ui/BottomBar";
import { IconButton } from "@/components/ui/IconButton";
import type { Hit } from "@/data/generated";
import { getEnclosingSentenceRange, getHitStartMs } from "@/domain/transcript";
import { usePlayerState } from "@/hooks/playback/usePlayer";

import type { HitPlayback } from "./useHitPlayback";
import type { HitSequence } from "./useHitSequence";

type Props = { hit: Hit; playback: HitPlayback; sequence: HitSequence };

export function ClipControls({ hit, playback, sequence }: Props) {
  const { t } = useTranslation();
  const { player, isEverySpeaker, setIsEverySpeaker } = playback;
  const isPlaying = usePlayerState(player, (state) => state.isPlaying) || isEverySpeaker;
  const isLooping = usePlayerState(player, (state) => state.loopRange !== null);
  const sentenceRange = getEnclosingSentenceRange(hit.clip.transcript, hit);

  function togglePlayback(): void {
    setIsEverySpeaker(false);
    if (sequence.hasFailed) sequence.retry();
    else if (isPlaying) player.pause();
    else if (player.state.hasEnded) player.playFrom(getHitStartMs(hit));
    else player.play();
  }

  function replaySentence(): void {
    setIsEverySpeaker(false);
    player.playFrom(sentenceRange.startMs);
  }

  function toggleLoop(): void {
    player.setLoop(isLooping ? null : sentenceRange);
    if (!isLooping) replaySentence();
  }

  const createMoveHandler = (direction: 1 | -1) =>
    sequence.canMove(direction) ? () => void sequence.move(direction) : undefined;

  return (
    <BottomBar isRaised style={styles.bar}>
      <TransportControls
        isPlaying={isPlaying}
        onTogglePlayback={togglePlayback}
        previous={{ label: t("player.previousClip"), onPress: createMoveHandler(-1) }}
        next={{ label: t("player.nextClip"), onPress: createMoveHandler(1) }}
        leading={<SpeedButton speed={playback.speed} cycleSpeed={playback.cycleSpeed} />}
        trailing={
          <View style={styles.trailing}>
            <IconButton
              icon="refresh"
              variant="tonal"
              label={t("player.replay")}
              onPress={replaySentence}
            />
            <IconButton
              icon="repeat"
              variant={isLooping ? "filled" : "tonal"}
              label={t("player.loop")}
              isChecked={isLooping}
              onPress={toggleLoop}
            />
          </View>
        }
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Six controls of 44 points or more must fit on a 320-point screen.
  bar: { paddingHorizontal: 10 },
  trailing: { flexDirection: "row", gap: 4 },
});
