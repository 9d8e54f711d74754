import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import type { TargetLanguage } from "@/domain/languages";
import { layOutSentence, type DisplayWord } from "@/domain/sentenceLayout";
import type { Segment, Token } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";
import { useTheme } from "@/theme/ThemeContext";

import { useLookupActions } from "./useLookupActions";
import { toggleSentenceLoop, useSentenceState } from "./useSentenceState";
import { getHighlightColors, type WordColors } from "./wordColors";
import { WordFlow } from "./WordFlow";

type Props = {
  segments: readonly Segment[];
  segment: Segment;
  index: number;
  player: Player;
  lang: TargetLanguage;
  hasLoopButton: boolean;
  termTokens?: ReadonlySet<Token>;
  onWordPress: (token: Token, segment: Segment) => void;
};

export function TranscriptSentence({
  segments,
  segment,
  index,
  player,
  lang,
  hasLoopButton,
  termTokens,
  onWordPress,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLooping, spokenIndex } = useSentenceState(player, segments, index);
  const lookupActions = useLookupActions([segment], onWordPress);
  const isActive = spokenIndex !== null;
  const color = isActive ? colors.text : colors.textSecondary;
  const toggleLoop = () => toggleSentenceLoop(player, segments, index);

  function getWordColors({ token, tokenIndex }: DisplayWord): WordColors {
    if (termTokens?.has(token)) return getHighlightColors(colors);
    if (tokenIndex !== spokenIndex) return { color };
    return { color: colors.onPrimary, backgroundColor: colors.primary };
  }

  return (
    <View
      style={[
        styles.row,
        segment.startsParagraph && index > 0 && styles.paragraphStart,
        (isActive || isLooping) && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Pressable
        role="button"
        aria-label={segment.text}
        accessibilityLanguage={lang}
        accessibilityHint={t(isLooping ? "transcript.stopLoopHint" : "transcript.startLoopHint")}
        {...lookupActions}
        onPress={toggleLoop}
        testID={isActive ? "active-sentence" : undefined}
        style={styles.sentence}
      >
        <WordFlow
          groups={layOutSentence(segment)}
          textStyle={styles.text}
          getPunctuationColor={() => color}
          getWordColors={getWordColors}
          termTokens={termTokens}
          onWordPress={(token) => onWordPress(token, segment)}
        />
      </Pressable>
      {hasLoopButton && (
        <IconButton
          icon="repeat"
          label={t("transcript.loopSentence", { number: index + 1 })}
          variant={isLooping ? "filled" : "plain"}
          color={isLooping ? undefined : "textSecondary"}
          isChecked={isLooping}
          onPress={toggleLoop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: 10,
    paddingEnd: 4,
    borderRadius: 14,
  },
  paragraphStart: { marginTop: 14 },
  sentence: {
    flex: 1,
    justifyContent: "center",
    minHeight: 44,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  // The same in every state, so that a highlight never reflows a line.
  text: { fontSize: 17, lineHeight: 27 },
});
