import type { ComponentProps } from "react";
import { useWindowDimensions } from "react-native";

import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from "@/theme/metrics";
import { getTypeStyle, MAX_FONT_SCALE, type TextVariant } from "@/theme/typography";

import { Text } from "./Text";

type Props = Omit<ComponentProps<typeof Text>, "variant" | "children"> & {
  text: string;
  /** The width that padding and controls take from the text's row, without the screen's gutters. */
  reservedWidth?: number;
};

/** The approximate advance of a character of Inter ExtraBold, in em. */
function getCharacterWidthEm(character: string): number {
  if (/[mwMW]/.test(character)) return 0.92;
  if (/[fijlrtI '-]/.test(character)) return 0.38;
  return /\p{Lu}/u.test(character) ? 0.72 : 0.62;
}

function estimateWidthEm(text: string): number {
  return [...text].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0);
}

/** A target-language term in the largest size at which no word is split across lines. */
export function Headword({ text, reservedWidth = 0, ...textProps }: Props) {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const availableWidth = width - 2 * SCREEN_GUTTER - reservedWidth;
  const maxFontSize = availableWidth / Math.max(...text.split(" ").map(estimateWidthEm));

  function selectVariant(): TextVariant {
    const isOneLine = estimateWidthEm(text) * getTypeStyle("display").fontSize <= availableWidth;
    if (isOneLine) return "display";
    return getTypeStyle("title").fontSize <= maxFontSize ? "title" : "heading";
  }

  const variant = selectVariant();
  const { fontSize, maxFontScale = MAX_FONT_SCALE } = getTypeStyle(variant);

  return (
    <Text
      isTargetLanguage
      variant={variant}
      maxFontSizeMultiplier={Math.max(1, Math.min(maxFontScale, maxFontSize / fontSize))}
      {...textProps}
    >
      {text}
    </Text>
  );
}
