import { StyleSheet, View, type ViewProps } from "react-native";

import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: CORNER_RADIUS, overflow: "hidden" },
});
