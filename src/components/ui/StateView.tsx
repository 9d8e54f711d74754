import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PILL_RADIUS, SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  /** The user's next step: one or two buttons. */
  children?: ReactNode;
};

/** An empty, error or locked state, centred in the space that it is given. */
export function StateView({ icon, title, message, children }: Props) {
  const { colors } = useTheme();

  return (
    <View aria-live="polite" style={styles.container}>
      <View style={[styles.outerRing, { borderColor: colors.primaryContainer }]}>
        <View style={[styles.iconDisc, { backgroundColor: colors.primaryContainer }]}>
          <Icon name={icon} size={34} color="onPrimaryContainer" />
        </View>
      </View>
      <Text isCentered role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text isCentered color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SCREEN_GUTTER,
  },
  outerRing: { marginBottom: 12, padding: 9, borderWidth: 2, borderRadius: PILL_RADIUS },
  iconDisc: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
  },
  text: { maxWidth: 320 },
  actions: { minWidth: 180, maxWidth: "100%", gap: 8, marginTop: 14 },
});
