import type { ReactNode } from "react";
import { StyleSheet, View, type TextStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import type { DisplayWord } from "@/domain/sentenceLayout";
import type { Token } from "@/domain/transcript";
import { MAX_FONT_SCALE } from "@/theme/typography";

import type { WordColors } from "./wordColors";

type WordGroupsProps = {
  groups: DisplayWord[][];
  textStyle: TextStyle;
  maxFontScale?: number;
  backgroundColor?: string;
  getPunctuationColor: (word: DisplayWord) => string;
  getWordColors: (word: DisplayWord) => WordColors;
  getWordTestId: (word: DisplayWord) => string | undefined;
  onWordPress: (token: Token) => void;
  onPunctuationPress?: () => void;
};

type Props = Omit<WordGroupsProps, "getWordTestId"> & { termTokens?: ReadonlySet<Token> };

const HIGHLIGHT_PADDING = 2;

/** Wraps the tappable words of one sentence like text. */
export function WordFlow({ termTokens, ...groupsProps }: Props) {
  return (
    <WordFlowContainer>
      <WordGroups
        {...groupsProps}
        getWordTestId={({ token }) => (termTokens?.has(token) ? "highlighted-term" : undefined)}
      />
    </WordFlowContainer>
  );
}

/** Screen readers get the text from the parent instead of word by word. */
export function WordFlowContainer({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden style={styles.flow}>
      {children}
    </View>
  );
}

/** Each word is its own view, because nested text cannot have rounded corners on a phone. */
export function WordGroups({
  groups,
  textStyle,
  maxFontScale = MAX_FONT_SCALE,
  backgroundColor,
  getPunctuationColor,
  getWordColors,
  getWordTestId,
  onWordPress,
  onPunctuationPress,
}: WordGroupsProps) {
  function renderPunctuation(text: string, word: DisplayWord, key: string) {
    if (text === "") return null;
    return (
      <Text
        key={key}
        isTargetLanguage
        maxFontSizeMultiplier={maxFontScale}
        onPress={onPunctuationPress}
        style={[textStyle, text.trim() !== "" && styles.mark, { color: getPunctuationColor(word) }]}
      >
        {/* A phone excludes an ordinary trailing space from the measured width. */}
        {text.replace(/\s+/g, "\u00a0")}
      </Text>
    );
  }

  return (
    <>
      {groups.map((group, groupIndex) => (
        <View key={groupIndex} style={[styles.group, { backgroundColor }]}>
          {group.flatMap((word) => [
            renderPunctuation(word.prefix, word, `prefix-${word.tokenIndex}`),
            <Text
              key={word.tokenIndex}
              isTargetLanguage
              maxFontSizeMultiplier={maxFontScale}
              testID={getWordTestId(word)}
              onPress={() => onWordPress(word.token)}
              style={[textStyle, styles.word, getWordColors(word)]}
            >
              {word.token.text}
            </Text>,
            renderPunctuation(word.suffix, word, `suffix-${word.tokenIndex}`),
          ])}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  flow: { flexDirection: "row", flexWrap: "wrap" },
  // Keeps a punctuation mark clear of the highlight beside it.
  mark: { paddingHorizontal: 1 },
  group: { flexDirection: "row", maxWidth: "100%", paddingHorizontal: 1 },
  // The negative margin cancels the padding, so the highlight extends past the word without moving it.
  word: {
    flexShrink: 1,
    paddingHorizontal: HIGHLIGHT_PADDING,
    marginHorizontal: -HIGHLIGHT_PADDING,
    borderRadius: 6,
    overflow: "hidden",
  },
});
