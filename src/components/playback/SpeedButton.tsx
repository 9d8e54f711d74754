import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { PlaybackSpeed } from "@/hooks/playback/usePlaybackSpeed";
import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = PlaybackSpeed;

export const SPEED_BUTTON_WIDTH = 54;

export function SpeedButton({ speed, cycleSpeed }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t("player.speedLabel", { speed })}
      onPress={cycleSpeed}
      style={[styles.button, { backgroundColor: colors.primaryContainer }]}
    >
      <Text variant="label" maxFontSizeMultiplier={1.2} color="onPrimaryContainer">
        {t("player.speed", { speed })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SPEED_BUTTON_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
  },
});
