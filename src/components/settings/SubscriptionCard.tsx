import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useEntitlement } from "@/hooks/useEntitlement";
import { useQuota } from "@/hooks/useQuota";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { useTheme } from "@/theme/ThemeContext";

export function SubscriptionCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPro, isTrial } = useEntitlement();
  const { searchesLeft } = useQuota();
  const { openPaywall } = useQuotaGate();
  const proPlanName = isTrial ? t("settings.trialPlan") : t("settings.proPlan");

  return (
    <Card style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.texts}>
        <Text variant="heading" color="onPrimaryContainer">
          {isPro ? proPlanName : t("settings.freePlan")}
        </Text>
        <Text variant="caption" color="onPrimaryContainer">
          {t("settings.searchesLeft", { count: searchesLeft })}
        </Text>
      </View>
      {isPro ? (
        <Icon name="checkmark-circle" size={32} color="primary" />
      ) : (
        <Button size="small" label={t("settings.upgrade")} onPress={() => openPaywall("upgrade")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 12 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
