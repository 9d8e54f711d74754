import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";

type Props = { title: string; trailing?: ReactNode };

export function SectionHeader({ title, trailing }: Props) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="eyebrow" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 12,
    minHeight: 32,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 4 },
});
