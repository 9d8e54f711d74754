import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

type Props = { message: string };

export function PrivacyNote({ message }: Props) {
  return (
    <View style={styles.note}>
      <Icon isInline name="shield-checkmark-outline" size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 8, paddingHorizontal: 4 },
  message: { flex: 1 },
});
