import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ fraction, label, style }: Props) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: PILL_RADIUS, overflow: "hidden" },
  fill: { height: "100%", borderRadius: PILL_RADIUS },
});
