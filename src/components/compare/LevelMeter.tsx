import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import { getMeterFraction, type LevelSample, resampleLevels } from "@/domain/comparison";
import { PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { samples: LevelSample[]; isLive: boolean };

const BAR_COUNT = 28;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 80;

/** The latest levels while recording, and the whole recording afterwards. */
export function LevelMeter({ samples, isLive }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const levelsDb = isLive
    ? Array.from({ length: BAR_COUNT }, (_, index) => samples.at(index - BAR_COUNT)?.levelDb)
    : resampleLevels(samples, BAR_COUNT);
  const activeColor = isLive ? colors.danger : colors.primary;
  const backgroundColor = samples.length > 0 ? activeColor : colors.surfaceMuted;

  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={t("practice.compare.level")}
      style={styles.meter}
    >
      {levelsDb.map((levelDb = -Infinity, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, getMeterFraction(levelDb) * MAX_BAR_HEIGHT);
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: 4, borderRadius: PILL_RADIUS },
});
