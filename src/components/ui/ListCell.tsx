import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { Divider } from "./Divider";

type Props = { index: number; rowCount: number; children: ReactNode };

/** One row of a virtualized list, drawn so that the rows together form a card. */
export function ListCell({ index, rowCount, children }: Props) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopStartRadius: CORNER_RADIUS, borderTopEndRadius: CORNER_RADIUS },
  last: { borderBottomStartRadius: CORNER_RADIUS, borderBottomEndRadius: CORNER_RADIUS },
});
