import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { VIEW_NAMES } from "./mouth/layers";
import { MouthIllustration } from "./mouth/MouthIllustration";

/** A still of both views, in place of the animation that the free plan lacks. */
export function LockedPreview() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openPaywall } = useQuotaGate();

  return (
    <Card style={styles.card}>
      <View style={styles.views}>
        {VIEW_NAMES.map((view) => (
          <View key={view} style={styles.view}>
            <MouthIllustration view={view} size="100%" />
          </View>
        ))}
        <View style={[styles.lock, { backgroundColor: colors.mediaOverlay }]}>
          <Icon name="lock-closed" size={20} color="onMediaOverlay" />
        </View>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="bodyStrong">
          {t("lab.lockedTitle")}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t("lab.lockedMessage")}
        </Text>
        <Button
          label={t("lab.unlock")}
          size="small"
          onPress={() => openPaywall("lab")}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  views: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  view: { flex: 1, aspectRatio: 1, opacity: 0.7 },
  lock: { position: "absolute", padding: 12, borderRadius: PILL_RADIUS },
  texts: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 },
  button: { marginTop: 6 },
});
