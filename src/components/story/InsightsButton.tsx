import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LevelBadge } from "@/components/stories/LevelBadge";
import { Touchable } from "@/components/ui/Touchable";
import type { Level } from "@/domain/stories";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

type Props = { level: Level; onPress: () => void };

/** Opens the insights from the header, where there is no room for `InsightsStrip`. */
export function InsightsButton({ level, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <Touchable aria-label={t("stories.insights")} onPress={onPress} style={styles.button}>
      <LevelBadge level={level} icon="stats-chart" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
