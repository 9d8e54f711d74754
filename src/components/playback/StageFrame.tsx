import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "@/theme/ThemeContext";

type Props = { children?: ReactNode };

const MAX_WINDOW_HEIGHT_SHARE = 0.34;

/** The 16:9 area of a video, shortened in a short window to leave room for the text. */
export function StageFrame({ children }: Props) {
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;

  return (
    <View style={[styles.frame, { maxHeight, backgroundColor: colors.mediaBackground }]}>
      <View style={styles.spacer} />
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  // On the frame itself, `aspectRatio` with `maxHeight` would also reduce the width.
  spacer: { width: "100%", aspectRatio: 16 / 9 },
});
