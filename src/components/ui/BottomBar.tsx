import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = ViewProps & {
  /** Draws the bar on the surface colour, below a border. */
  isRaised?: boolean;
};

/** Holds a screen's main controls within reach of a thumb. */
export function BottomBar({ isRaised = false, style, ...viewProps }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      {...viewProps}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, 12) },
        isRaised && {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderTopWidth: 1,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingHorizontal: SCREEN_GUTTER, paddingTop: 12 },
});
