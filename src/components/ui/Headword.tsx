import type { ComponentProps } from "react";
import { useWindowDimensions } from "react-native";

import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from "@/theme/metrics";
import { getTypeStyle, type TextVariant } from "@/theme/typography";
import { useFontScale } from "@/theme/useFontScale";

import { Text } from "./Text";

type Props = Omit<ComponentProps<typeof Text>, "variant" | "children"> & {
  text: string;
  /** The width that padding and controls take from the text's row, without the screen's gutters. */
  reservedWidth?: number;
};

/** The mean advance of a bold character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

/** A target-language term in the largest size at which no word is split across lines. */
export function Headword({ text, reservedWidth = 0, ...textProps }: Props) {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const fontScale = useFontScale();
  const availableWidth = width - 2 * SCREEN_GUTTER - reservedWidth;

  function fitsOneLine(line: string, variant: TextVariant): boolean {
    const { fontSize, maxFontScale = fontScale } = getTypeStyle(variant);
    const characterWidth = fontSize * Math.min(fontScale, maxFontScale) * CHARACTER_WIDTH_RATIO;
    return line.length * characterWidth <= availableWidth;
  }

  function selectVariant(): TextVariant {
    if (fitsOneLine(text, "display")) return "display";
    return text.split(" ").every((word) => fitsOneLine(word, "title")) ? "title" : "heading";
  }

  return (
    <Text isTargetLanguage variant={selectVariant()} {...textProps}>
      {text}
    </Text>
  );
}
