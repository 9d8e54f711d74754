import { type AccessibilityProps, ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/theme/ThemeContext";

/** A spinner in the centre of a stage. */
export function StageSpinner(accessibilityProps: AccessibilityProps) {
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      {...accessibilityProps}
      size="large"
      color={colors.onMediaOverlay}
      style={StyleSheet.absoluteFill}
    />
  );
}
