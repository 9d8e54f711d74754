import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

type Props = { message: string; children?: ReactNode };

/** Covers a stage with a message and the user's next step. */
export function StageMessage({ message, children }: Props) {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <View
      role="status"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.mediaOverlay }]}
    >
      <Text
        isCentered
        variant="bodyStrong"
        color="onMediaOverlay"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", justifyContent: "center", gap: 12, padding: SCREEN_GUTTER },
});
