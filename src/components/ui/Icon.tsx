import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";

import { useDirection } from "@/i18n/useDirection";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value, such as a tint's foreground, that replaces `color`. */
  colorValue?: string;
  /** An icon that is part of a label grows with the text size. */
  isInline?: boolean;
};

const NAVIGATION_ARROWS: IconName[] = [
  "chevron-back",
  "chevron-forward",
  "arrow-back",
  "arrow-forward",
];

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = "text", colorValue, isInline = false }: Props) {
  const { colors } = useTheme();
  const isMirrored = useDirection() === "rtl" && NAVIGATION_ARROWS.includes(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      color={colorValue ?? colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
