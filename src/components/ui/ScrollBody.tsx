import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { SCREEN_GUTTER } from "@/theme/metrics";

/** The scrolling part of a screen, with its gutters and spacing. */
export function ScrollBody({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 4,
    paddingBottom: 24,
  },
});
