import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/theme/ThemeContext";

type Props = { url: string | null; icon?: IconName };

/** The icon stays visible when there is no image, or it cannot load offline. */
export function Thumbnail({ url, icon = "film-outline" }: Props) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryContainer }]}>
      <Icon name={icon} size={20} color="onPrimaryContainer" />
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
