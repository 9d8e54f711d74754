import { StyleSheet, View } from "react-native";

import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type Props = { message: string; isError?: boolean };

/** A message that stays in the layout until its cause is gone. */
export function Notice({ message, isError = false }: Props) {
  const { colors } = useTheme();
  const color = isError ? "danger" : "onPrimaryContainer";
  useAnnouncement(message);

  return (
    <View
      accessible
      role="alert"
      style={[
        styles.notice,
        { backgroundColor: isError ? colors.dangerContainer : colors.primaryContainer },
      ]}
    >
      <Icon name={isError ? "alert-circle" : "information-circle"} size={20} color={color} />
      <Text variant="label" weight="500" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: 12, borderRadius: CORNER_RADIUS },
  message: { flex: 1 },
});
