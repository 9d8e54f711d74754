import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/ThemeContext";

type Props = { url: string; style: StyleProp<ViewStyle>; children?: ReactNode };

/** `children` are drawn over the image. */
export function StoryThumbnail({ url, style, children }: Props) {
  const { colors } = useTheme();

  return (
    <View style={[styles.frame, { backgroundColor: colors.primaryContainer }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image alt="" source={url} recyclingKey={url} style={StyleSheet.absoluteFill} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
