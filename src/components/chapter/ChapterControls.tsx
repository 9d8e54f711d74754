import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Scrubber } from "@/components/playback/Scrubber";
import { SpeedButton } from "@/components/playback/SpeedButton";
import { TransportControls } from "@/components/playback/TransportControls";
import { toggleSentenceLoop } from "@/components/transcript/useSentenceState";
import { BottomBar } from "@/components/ui/BottomBar";
import { IconButton } from "@/components/ui/IconButton";
import { getAdjacentChapter } from "@/domain/bookProgress";
import { findSegmentIndex, getSentenceRange } from "@/domain/transcript";
import { usePlaybackSpeed } from "@/hooks/playback/usePlaybackSpeed";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import type { OpenChapter } from "@/services/audiobooks/chapterSession";

import { SleepTimerButton } from "./SleepTimerControls";
import { ToolButton } from "./ToolButton";
import { useChapterExercises } from "./useChapterExercises";

type Props = { openChapter: OpenChapter; onSleepPress: () => void };

/** Replay this early in a sentence means the one before it, so repeated taps step back. */
const REPLAY_GRACE_MS = 1000;

export function ChapterControls({ openChapter, onSleepPress }: Props) {
  const { book, summary, chapter } = openChapter;
  const { t } = useTranslation();
  const { session } = useAudiobookServices();
  const { player } = session;
  const playbackSpeed = usePlaybackSpeed(player, "chapter");
  const isPlaying = usePlayerState(player, (state) => state.isPlaying);
  const isLooping = usePlayerState(player, (state) => state.loopRange !== null);
  const { openQuiz, openVocabulary } = useChapterExercises(chapter);
  const segments = chapter?.transcript ?? [];
  const hasText = segments.length > 0;

  function createSkipAction(offset: number): (() => void) | undefined {
    const adjacentChapter = getAdjacentChapter(book, summary.id, offset);
    return adjacentChapter && (() => void session.play(book, adjacentChapter));
  }

  function toggleLoop(): void {
    if (isLooping) return player.setLoop(null);
    toggleSentenceLoop(player, segments, findSegmentIndex(segments, player.state.positionMs));
  }

  function replaySentence(): void {
    const index = findSegmentIndex(segments, player.state.positionMs - REPLAY_GRACE_MS);
    player.playFrom(getSentenceRange(segments, index).startMs);
  }

  return (
    <BottomBar style={styles.bar}>
      <Scrubber player={player} durationMs={chapter?.durationMs ?? summary.durationMs} />
      <TransportControls
        isPlaying={isPlaying}
        onTogglePlayback={() => session.togglePlayback()}
        previous={{ label: t("library.previousChapter"), onPress: createSkipAction(-1) }}
        next={{ label: t("library.nextChapter"), onPress: createSkipAction(1) }}
        leading={<SpeedButton {...playbackSpeed} />}
        trailing={
          <IconButton
            icon="repeat"
            label={t("player.loop")}
            variant={isLooping ? "filled" : "tonal"}
            isChecked={isLooping}
            isDisabled={!hasText}
            onPress={toggleLoop}
          />
        }
      />
      <View style={styles.tools}>
        <ToolButton
          icon="arrow-undo-outline"
          label={t("library.replay")}
          accessibilityLabel={t("player.replay")}
          onPress={hasText ? replaySentence : undefined}
        />
        <SleepTimerButton onPress={onSleepPress} />
        <ToolButton icon="albums-outline" label={t("library.keyWords")} onPress={openVocabulary} />
        <ToolButton icon="help-circle-outline" label={t("quiz.title")} onPress={openQuiz} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, paddingTop: 0 },
  tools: { flexDirection: "row", marginHorizontal: -14, marginTop: 4 },
});
