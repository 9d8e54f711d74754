import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = {
  children: ReactNode;
  /** False when a tab bar or a `BottomBar` already clears the home indicator. */
  hasBottomInset?: boolean;
};

export function Screen({ children, hasBottomInset = true }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: hasBottomInset ? insets.bottom : 0,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  content: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
});
