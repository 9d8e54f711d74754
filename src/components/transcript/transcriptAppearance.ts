import type { TextStyle } from "react-native";

import type { Colors } from "@/theme/colors";

export type WordColors = { color: string; backgroundColor?: string };

export type TranscriptAppearance = {
  /** Font and size. It is the same in every state, so that a highlight never reflows a line. */
  textStyle: TextStyle;
  sentencePadding: number;
  inactiveColor: string;
  activeColor: string;
  activeBackground: string;
  loopBackground: string;
  spokenWord: WordColors;
};

export function createDefaultAppearance(colors: Colors): TranscriptAppearance {
  return {
    textStyle: { fontSize: 17, lineHeight: 27 },
    sentencePadding: 8,
    inactiveColor: colors.textSecondary,
    activeColor: colors.text,
    activeBackground: colors.primaryContainer,
    loopBackground: colors.primaryContainer,
    spokenWord: { color: colors.onPrimary, backgroundColor: colors.primary },
  };
}

export function getHighlightColors(colors: Colors): WordColors {
  return { color: colors.onHighlight, backgroundColor: colors.highlight };
}
