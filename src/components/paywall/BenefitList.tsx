import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type PaywallReason, PRO_DAILY_SEARCH_LIMIT } from "@/domain/quota";

type Props = { reason: PaywallReason };

const BENEFITS = [
  { key: "searches", icon: "search" },
  { key: "stories", icon: "play-circle" },
  { key: "lab", icon: "flask" },
  { key: "practice", icon: "mic" },
  { key: "playlists", icon: "list" },
] as const;

/** What Pro adds. The benefit that matches `reason` is bold. */
export function BenefitList({ reason }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.benefit}>
          <Icon isInline name={icon} size={20} color="primary" />
          <Text weight={key === reason ? "600" : "400"} style={styles.text}>
            {t(`paywall.benefits.${key}`, { limit: PRO_DAILY_SEARCH_LIMIT })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 11, marginTop: 4, marginBottom: 10 },
  benefit: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, minWidth: 0 },
});
