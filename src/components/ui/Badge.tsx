import { StyleSheet, View } from "react-native";

import type { Tint } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = { label: string; icon?: IconName; tint?: Tint };

export function Badge({ label, icon, tint }: Props) {
  const { colors } = useTheme();
  const foreground = tint?.foreground ?? colors.onPrimaryContainer;

  return (
    <View style={[styles.badge, { backgroundColor: tint?.background ?? colors.primaryContainer }]}>
      {icon && <Icon isInline name={icon} size={13} colorValue={foreground} />}
      <Text variant="caption" weight="600" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
