import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { message: string };

/** Tells a free user what a practice tool does, before its main action opens Paywall. */
export function ProToolPitch({ message }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.heading}>
        <Icon isInline name="lock-closed" size={14} color="onPrimaryContainer" />
        <Text variant="eyebrow" color="onPrimaryContainer">
          {t("common.pro")}
        </Text>
      </View>
      <Text variant="label" weight="500" color="onPrimaryContainer">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: 16, paddingVertical: 12, borderRadius: CORNER_RADIUS },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
});
