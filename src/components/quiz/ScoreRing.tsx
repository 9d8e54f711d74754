import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import type { QuizScore } from "@/domain/quiz";
import { useTheme } from "@/theme/ThemeContext";

const SIZE = 132;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

export function ScoreRing({ correctCount, questionCount }: QuizScore) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t("quiz.scoreLabel", { correctCount, questionCount })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...CIRCLE} stroke={colors.surfaceMuted} />
        {correctCount > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * correctCount) / questionCount, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="display" maxFontSizeMultiplier={1}>
        {t("quiz.score", { correctCount, questionCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 10,
  },
  // An SVG circle starts at three o'clock.
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
