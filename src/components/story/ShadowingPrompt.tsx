import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

type Props = { durationMs: number };

const COUNTDOWN = {
  animationName: { from: { width: "100%" }, to: { width: "0%" } },
  animationTimingFunction: "linear",
  animationFillMode: "forwards",
} as const;

/** Asks the user to repeat the sentence, above a bar of the time that remains. */
export function ShadowingPrompt({ durationMs }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View aria-live="polite" style={[styles.prompt, { backgroundColor: colors.mediaOverlay }]}>
      <View style={styles.message}>
        <Icon name="chatbubble-ellipses" size={18} color="highlight" />
        <Text variant="label" color="onMediaOverlay" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t("player.queue.yourTurn")}
        </Text>
      </View>
      <Animated.View
        style={[
          styles.countdown,
          COUNTDOWN,
          { animationDuration: durationMs, backgroundColor: colors.highlight },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { position: "absolute", start: 0, end: 0, bottom: 0 },
  message: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: 10,
  },
  countdown: { height: 4 },
});
