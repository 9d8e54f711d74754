import type { ComponentProps } from "react";
import { useWindowDimensions } from "react-native";

import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from "@/theme/metrics";
import { getTypeStyle } from "@/theme/typography";
import { useFontScale } from "@/theme/useFontScale";

import { Text } from "./Text";

type Props = Omit<ComponentProps<typeof Text>, "variant" | "children"> & {
  text: string;
  /** The width that padding and controls take from the text's row, without the screen's gutters. */
  reservedWidth?: number;
};

const LARGE_VARIANTS = ["display", "title"] as const;
/** The mean advance of a bold character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

/** A target-language term in the largest size that fits one line, so that no word is split. */
export function Headword({ text, reservedWidth = 0, ...textProps }: Props) {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const fontScale = useFontScale();
  const availableWidth = width - 2 * SCREEN_GUTTER - reservedWidth;
  const maxFontSize = availableWidth / (text.length * CHARACTER_WIDTH_RATIO * fontScale);
  const variant = LARGE_VARIANTS.find((name) => getTypeStyle(name).fontSize <= maxFontSize);

  return (
    <Text isTargetLanguage variant={variant ?? "heading"} {...textProps}>
      {text}
    </Text>
  );
}
