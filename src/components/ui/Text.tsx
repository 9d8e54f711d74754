import { useTranslation } from "react-i18next";
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from "react-native";

import { needsSystemFont } from "@/i18n/interfaceLanguages";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";
import {
  type FontWeight,
  getTypeStyle,
  MAX_FONT_SCALE,
  SANS_FONT_FAMILIES,
  type TextVariant,
} from "@/theme/typography";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Target-language text keeps Inter whatever the interface language is. */
  isTargetLanguage?: boolean;
};

/** Arabic, Devanagari and CJK glyphs are taller than Inter's. */
const SYSTEM_FONT_LINE_HEIGHT_SCALE = 1.12;

export function Text({
  variant = "body",
  color = "text",
  weight,
  isCentered = false,
  isTargetLanguage = false,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  const {
    weight: variantWeight,
    maxFontScale = MAX_FONT_SCALE,
    ...typeStyle
  } = getTypeStyle(variant);
  const fontWeight = weight ?? variantWeight;
  const fontStyle: TextStyle =
    needsSystemFont(i18n.language) && !isTargetLanguage
      ? {
          fontWeight,
          // Any letter spacing breaks the joins of cursive scripts.
          letterSpacing: 0,
          lineHeight: Math.round(typeStyle.lineHeight * SYSTEM_FONT_LINE_HEIGHT_SCALE),
        }
      : { fontFamily: SANS_FONT_FAMILIES[fontWeight] };

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        isCentered ? styles.centered : styles.startAligned,
        typeStyle,
        fontStyle,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // iOS follows the layout direction only for an explicit "left".
  startAligned: { textAlign: Platform.OS === "ios" ? "left" : undefined },
  centered: { textAlign: "center" },
});
