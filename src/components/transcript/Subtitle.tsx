import { StyleSheet, useWindowDimensions } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import type { TargetLanguage } from "@/domain/languages";
import type { DisplayWord } from "@/domain/sentenceLayout";
import { findSubtitlePage, paginateSentence } from "@/domain/subtitlePages";
import {
  findSegmentIndex,
  findTokenIndex,
  getHitStartMs,
  type Segment,
  type TimeRange,
  type Token,
} from "@/domain/transcript";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";
import { useTheme } from "@/theme/ThemeContext";
import { SANS_FONT_FAMILIES } from "@/theme/typography";
import { useFontScale } from "@/theme/useFontScale";

import { getHighlightColors } from "./wordColors";
import { WordFlow } from "./WordFlow";

type Props = {
  segments: readonly Segment[];
  player: Player;
  lang: TargetLanguage;
  hit: TimeRange;
  termTokens: ReadonlySet<Token>;
  onWordPress: (token: Token, segment: Segment) => void;
};

const LINE_HEIGHT = 30;
/** The lines that a page needs. They are always reserved, so the views below never move. */
const RESERVED_LINE_COUNT = 2;
/** The mean advance of a character, including the space that wrapping leaves unused. */
const CHARACTER_WIDTH = 13.5;
const HORIZONTAL_PADDING = 40;
const MAX_PAGE_LENGTH = 80;
/** Above this, a page holds too few words to read as a phrase. */
const MAX_SUBTITLE_FONT_SCALE = 1.5;

/** Shows the words being spoken, a page at a time. Words not yet spoken are dimmed. */
export function Subtitle({ segments, player, lang, hit, termTokens, onWordPress }: Props) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const fontScale = Math.min(useFontScale(), MAX_SUBTITLE_FONT_SCALE);
  // During the hit's lead-in the term is already shown, even if it starts a sentence or a page.
  const getDisplayMs = (positionMs: number) =>
    positionMs >= getHitStartMs(hit) ? Math.max(positionMs, hit.startMs) : positionMs;
  const segment = usePlayerState(
    player,
    (state) => segments[findSegmentIndex(segments, getDisplayMs(state.positionMs))],
  );
  const spokenIndex = usePlayerState(player, (state) =>
    findTokenIndex(segment?.tokens ?? [], getDisplayMs(state.positionMs)),
  );
  if (!segment) return null;

  const lineLength = Math.floor((width - HORIZONTAL_PADDING) / (CHARACTER_WIDTH * fontScale));
  const pageLength = Math.min(MAX_PAGE_LENGTH, lineLength * RESERVED_LINE_COUNT);
  const getColor = (word: DisplayWord) =>
    word.tokenIndex <= spokenIndex ? colors.text : colors.textSecondary;

  return (
    <LeftToRight
      accessible
      role="group"
      aria-label={segment.text}
      accessibilityLanguage={lang}
      testID="subtitle"
      style={[styles.subtitle, { minHeight: LINE_HEIGHT * RESERVED_LINE_COUNT * fontScale }]}
    >
      <WordFlow
        groups={findSubtitlePage(paginateSentence(segment, pageLength), spokenIndex)}
        textStyle={styles.text}
        maxFontScale={MAX_SUBTITLE_FONT_SCALE}
        getPunctuationColor={getColor}
        getWordColors={(word) =>
          termTokens.has(word.token) ? getHighlightColors(colors) : { color: getColor(word) }
        }
        termTokens={termTokens}
        onWordPress={(token) => onWordPress(token, segment)}
      />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  subtitle: { justifyContent: "center" },
  text: {
    fontFamily: SANS_FONT_FAMILIES["600"],
    fontSize: 21,
    lineHeight: LINE_HEIGHT,
    letterSpacing: -0.3,
  },
});
