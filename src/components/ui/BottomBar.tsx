import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = ViewProps & {
  /** Draws the bar on the surface colour, below a border. */
  isRaised?: boolean;
};

/** Holds a screen's main controls within reach of a thumb. */
export function BottomBar({ isRaised = false, style, children, ...viewProps }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // On a tablet the surface extends past the content column to the window's edges.
  const sideMargin = Math.max(0, useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2;

  return (
    <View
      {...viewProps}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 12) }, style]}
    >
      {isRaised && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.surface,
            {
              marginHorizontal: -sideMargin,
              backgroundColor: colors.surface,
              borderColor: colors.border,
            },
          ]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingHorizontal: SCREEN_GUTTER, paddingTop: 12 },
  surface: { borderTopWidth: 1 },
});
