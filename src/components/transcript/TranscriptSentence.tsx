import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import type { TargetLanguage } from "@/domain/languages";
import { layOutSentence, type DisplayWord } from "@/domain/sentenceLayout";
import {
  findSegmentIndex,
  findTokenIndex,
  getSentenceRange,
  isSameRange,
  type Segment,
  type Token,
} from "@/domain/transcript";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";
import { useTheme } from "@/theme/ThemeContext";

import {
  getHighlightColors,
  type TranscriptAppearance,
  type WordColors,
} from "./transcriptAppearance";
import { WordFlow } from "./WordFlow";

type Props = {
  segments: readonly Segment[];
  segment: Segment;
  index: number;
  player: Player;
  lang: TargetLanguage;
  appearance: TranscriptAppearance;
  hasLoopButton: boolean;
  termTokens?: ReadonlySet<Token>;
  onWordPress: (token: Token, segment: Segment) => void;
};

/** Subscribes to the player itself, so a highlight step re-renders only the affected sentences. */
export function TranscriptSentence({
  segments,
  segment,
  index,
  player,
  lang,
  appearance,
  hasLoopButton,
  termTokens,
  onWordPress,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const range = getSentenceRange(segments, index);
  const isLooping = usePlayerState(player, (state) => isSameRange(state.loopRange, range));
  const spokenIndex = usePlayerState(player, ({ positionMs }) =>
    findSegmentIndex(segments, positionMs) === index
      ? findTokenIndex(segment.tokens, positionMs)
      : null,
  );
  const isActive = spokenIndex !== null;
  const color = isActive ? appearance.activeColor : appearance.inactiveColor;

  function toggleLoop(): void {
    player.setLoop(isLooping ? null : range);
    if (!isLooping) player.playFrom(range.startMs);
  }

  function getWordColors({ token, tokenIndex }: DisplayWord): WordColors {
    if (termTokens?.has(token)) return getHighlightColors(colors);
    return tokenIndex === spokenIndex ? appearance.spokenWord : { color };
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const token = segment.tokens[Number(nativeEvent.actionName)];
    if (token) onWordPress(token, segment);
  }

  return (
    <View
      style={[
        styles.row,
        segment.startsParagraph && index > 0 && styles.paragraphStart,
        isActive && { backgroundColor: appearance.activeBackground },
        isLooping && { backgroundColor: appearance.loopBackground },
      ]}
    >
      <Pressable
        role="button"
        aria-label={segment.text}
        accessibilityLanguage={lang}
        accessibilityHint={t(isLooping ? "transcript.stopLoopHint" : "transcript.startLoopHint")}
        accessibilityActions={segment.tokens.map((token, tokenIndex) => ({
          name: String(tokenIndex),
          label: t("transcript.lookUp", { word: token.text }),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={toggleLoop}
        testID={isActive ? "active-sentence" : undefined}
        style={[styles.sentence, { paddingVertical: appearance.sentencePadding }]}
      >
        <WordFlow
          groups={layOutSentence(segment)}
          textStyle={appearance.textStyle}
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
  row: { flexDirection: "row", alignItems: "center", marginHorizontal: 10, borderRadius: 14 },
  paragraphStart: { marginTop: 14 },
  sentence: { flex: 1, justifyContent: "center", minHeight: 44, paddingHorizontal: 10 },
});
