import { useTranslation } from "react-i18next";
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = {
  height: DimensionValue;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

/** Holds the space of content that is loading. */
export function Skeleton({ height, width = "100%", radius = 8, style }: Props) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.surfaceMuted },
        !isMotionReduced && PULSE,
        style,
      ]}
    />
  );
}

type SkeletonListProps = { rowCount: number; rowHeight: number };

export function SkeletonList({ rowCount, rowHeight }: SkeletonListProps) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} radius={CORNER_RADIUS} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
