import { StyleSheet, View, type TextStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import type { DisplayWord } from "@/domain/sentenceLayout";
import type { Token } from "@/domain/transcript";

import type { WordColors } from "./transcriptAppearance";

type Props = {
  groups: DisplayWord[][];
  textStyle: TextStyle;
  getPunctuationColor: (word: DisplayWord) => string;
  getWordColors: (word: DisplayWord) => WordColors;
  termTokens?: ReadonlySet<Token>;
  onWordPress: (token: Token) => void;
};

const HIGHLIGHT_PADDING = 3;

/**
 * Wraps tappable words like text. Each word is its own view, because nested text cannot have
 * rounded corners on a phone. Screen readers get the sentence from the parent instead.
 */
export function WordFlow({
  groups,
  textStyle,
  getPunctuationColor,
  getWordColors,
  termTokens,
  onWordPress,
}: Props) {
  function renderPunctuation(text: string, word: DisplayWord, key: string) {
    if (text === "") return null;
    return (
      <Text
        key={key}
        isTargetLanguage
        style={[textStyle, text.trim() !== "" && styles.mark, { color: getPunctuationColor(word) }]}
      >
        {/* A phone excludes an ordinary trailing space from the measured width. */}
        {text.replace(/\s+/g, "\u00a0")}
      </Text>
    );
  }

  return (
    <View aria-hidden style={styles.flow}>
      {groups.map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {group.flatMap((word) => [
            renderPunctuation(word.prefix, word, `prefix-${word.tokenIndex}`),
            <Text
              key={word.tokenIndex}
              isTargetLanguage
              testID={termTokens?.has(word.token) ? "highlighted-term" : undefined}
              onPress={() => onWordPress(word.token)}
              style={[textStyle, styles.word, getWordColors(word)]}
            >
              {word.token.text}
            </Text>,
            renderPunctuation(word.suffix, word, `suffix-${word.tokenIndex}`),
          ])}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flow: { flexDirection: "row", flexWrap: "wrap", columnGap: 1.5 },
  // Keeps a punctuation mark clear of the highlight beside it.
  mark: { paddingHorizontal: 1 },
  group: { flexDirection: "row", maxWidth: "100%" },
  // The negative margin cancels the padding, so the highlight extends past the word without moving it.
  word: {
    flexShrink: 1,
    paddingHorizontal: HIGHLIGHT_PADDING,
    marginHorizontal: -HIGHLIGHT_PADDING,
    borderRadius: 6,
    overflow: "hidden",
  },
});
