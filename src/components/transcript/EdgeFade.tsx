import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/theme/ThemeContext";

type Props = { edge: "top" | "bottom" };

const HEIGHTS = { top: 16, bottom: 44 };

/** Fades scrolling text into the background, so that no line looks cut off. */
export function EdgeFade({ edge }: Props) {
  const { background } = useTheme().colors;
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.fade, { [edge]: 0 }]}>
      <Svg width="100%" height={HEIGHTS[edge]}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={edge === "top" ? 1 : 0} />
            <Stop offset={1} stopColor={background} stopOpacity={edge === "top" ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", width: "100%", pointerEvents: "none" },
});
