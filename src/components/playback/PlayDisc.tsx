import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { icon: "play" | "pause" | "stop"; size: number };

const ICON_SIZE_RATIO = 0.47;

/** The round face of a play control. Its parent takes the tap and carries the label. */
export function PlayDisc({ icon, size }: Props) {
  const { colors } = useTheme();

  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors.primary }]}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
});
