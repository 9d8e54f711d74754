import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import type { TargetLanguage } from "@/domain/languages";
import type { Passage } from "@/domain/passages";
import { layOutSentence } from "@/domain/sentenceLayout";
import { findSegmentIndex, type Segment, type Token } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";
import { SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { SERIF_FONT_FAMILY } from "@/theme/typography";

import { getHighlightColors } from "./wordColors";
import { useLookupActions } from "./useLookupActions";
import { toggleSentenceLoop, useSentenceState } from "./useSentenceState";
import { WordFlowContainer, WordGroups } from "./WordFlow";

type SharedProps = {
  segments: readonly Segment[];
  player: Player;
  onWordPress: (token: Token, segment: Segment) => void;
};
type Props = SharedProps & { passage: Passage; lang: TargetLanguage };

export function TranscriptPassage({ passage, lang, ...sentenceProps }: Props) {
  const { t } = useTranslation();
  const { segments, player, onWordPress } = sentenceProps;
  const { segmentIndexes } = passage;
  const lookupActions = useLookupActions(
    segmentIndexes.map((index) => segments[index]!),
    onWordPress,
  );

  /** The margins belong to no sentence, so a tap on them loops the spoken one, or else the first. */
  function toggleLoop(): void {
    const spokenIndex = findSegmentIndex(segments, player.state.positionMs);
    const index = segmentIndexes.includes(spokenIndex) ? spokenIndex : segmentIndexes[0]!;
    toggleSentenceLoop(player, segments, index);
  }

  return (
    <Pressable
      role="button"
      aria-label={passage.text}
      accessibilityLanguage={lang}
      accessibilityHint={t("transcript.startLoopHint")}
      {...lookupActions}
      onPress={toggleLoop}
      style={[styles.passage, passage.startsParagraph && styles.paragraphStart]}
    >
      <WordFlowContainer>
        {segmentIndexes.map((index) => (
          <RunningSentence key={index} index={index} {...sentenceProps} />
        ))}
      </WordFlowContainer>
    </Pressable>
  );
}

/** Has no view of its own, so that its words share lines with those of its neighbours. */
function RunningSentence({
  segments,
  index,
  player,
  onWordPress,
}: SharedProps & { index: number }) {
  const { colors } = useTheme();
  const segment = segments[index]!;
  const { isLooping, spokenIndex } = useSentenceState(player, segments, index);
  const color = spokenIndex === null ? colors.textSecondary : colors.text;

  return (
    <WordGroups
      groups={layOutSentence({ ...segment, text: `${segment.text} ` })}
      textStyle={styles.text}
      backgroundColor={isLooping ? colors.primaryContainer : undefined}
      getPunctuationColor={() => color}
      getWordColors={({ tokenIndex }) =>
        tokenIndex === spokenIndex ? getHighlightColors(colors) : { color }
      }
      getWordTestId={({ tokenIndex }) => (tokenIndex === spokenIndex ? "spoken-word" : undefined)}
      onWordPress={(token) => onWordPress(token, segment)}
      onPunctuationPress={() => toggleSentenceLoop(player, segments, index)}
    />
  );
}

const styles = StyleSheet.create({
  passage: { paddingHorizontal: SCREEN_GUTTER + 4 },
  paragraphStart: { marginTop: 18 },
  text: { fontFamily: SERIF_FONT_FAMILY, fontSize: 22, lineHeight: 37 },
});
