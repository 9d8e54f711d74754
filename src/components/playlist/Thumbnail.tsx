import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/theme/ThemeContext";

type Props = { url: string | null };

/** The icon stays visible when there is no image, or it cannot load offline. */
export function Thumbnail({ url }: Props) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryContainer }]}>
      <Icon name="film-outline" size={20} color="onPrimaryContainer" />
      {url !== null && (
        <Image alt="" source={url} recyclingKey={url} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 68,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    overflow: "hidden",
  },
});
