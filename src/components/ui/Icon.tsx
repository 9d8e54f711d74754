import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";

import { useDirection } from "@/i18n/useDirection";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value, such as a tint's foreground, that replaces `color`. */
  colorValue?: string;
};

const NAVIGATION_ARROWS: IconName[] = [
  "chevron-back",
  "chevron-forward",
  "arrow-back",
  "arrow-forward",
];

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = "text", colorValue }: Props) {
  const { colors } = useTheme();
  const isMirrored = useDirection() === "rtl" && NAVIGATION_ARROWS.includes(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colorValue ?? colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
