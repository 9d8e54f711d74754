import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { SCREEN_GUTTER } from "@/theme/metrics";

type Props = ScrollViewProps & {
  /** Without a control inside, the body itself takes the focus so that a keyboard can scroll it. */
  isTextOnly?: boolean;
};

/** The scrolling part of a screen, with its gutters and spacing. */
export function ScrollBody({ isTextOnly = false, contentContainerStyle, ...scrollProps }: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      tabIndex={isTextOnly ? 0 : undefined}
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
