import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { BillingOffer } from "@/services/billing";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { offer: BillingOffer; isSelected: boolean; onSelect: () => void };

export function PlanOption({ offer, isSelected, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasTrial = offer.trialDays > 0;
  const name = t(`paywall.${offer.plan}`);
  const price = t(`paywall.${offer.plan}Price`, { price: offer.priceText });
  const terms = hasTrial ? t("paywall.trialThenPrice", { count: offer.trialDays, price }) : price;

  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${terms}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.option,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.surface,
        },
      ]}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        color={isSelected ? "primary" : "textSecondary"}
      />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="bodyStrong">{name}</Text>
          {hasTrial && (
            <Badge
              label={t("paywall.freeTrial")}
              tint={{ background: colors.highlight, foreground: colors.onHighlight }}
            />
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {terms}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
  texts: { flex: 1 },
  nameRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
});
