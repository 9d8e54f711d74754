import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MouthIllustration } from "@/components/lab/mouth/MouthIllustration";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import {
  FREE_DAILY_SEARCH_LIMIT,
  type PaywallReason,
  PRO_DAILY_SEARCH_LIMIT,
} from "@/domain/quota";

type Props = { reason: PaywallReason };

const BENEFITS = [
  { key: "searches", icon: "search" },
  { key: "stories", icon: "play-circle" },
  { key: "lab", icon: "flask" },
  { key: "practice", icon: "mic" },
  { key: "playlists", icon: "list" },
] as const;

const ILLUSTRATION_SIZE = 76;
/** In a shorter window, divided by the font scale, the illustrations would push the price out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 720;

/** Names the limit that opened Paywall, and what Pro adds. */
export function ProPitch({ reason }: Props) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_ILLUSTRATED_WINDOW_HEIGHT;

  return (
    <View style={styles.pitch}>
      {!isCompact && (
        <View style={styles.illustrations}>
          {(["front", "side"] as const).map((view) => (
            <View key={view} style={styles.illustration}>
              <MouthIllustration view={view} size={ILLUSTRATION_SIZE} />
            </View>
          ))}
        </View>
      )}
      <Text role="heading" variant="title" style={!isCompact && styles.largeTitle}>
        {t(`paywall.reasons.${reason}.title`, { limit: FREE_DAILY_SEARCH_LIMIT })}
      </Text>
      <Text color="textSecondary">{t(`paywall.reasons.${reason}.message`)}</Text>
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} style={styles.benefit}>
            <Icon name={icon} size={20} color="primary" />
            <Text weight={key === reason ? "600" : "400"} style={styles.benefitText}>
              {t(`paywall.benefits.${key}`, { limit: PRO_DAILY_SEARCH_LIMIT })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: 6 },
  illustrations: { flexDirection: "row", gap: 10, marginBottom: 8 },
  illustration: { borderRadius: 20, overflow: "hidden" },
  largeTitle: { fontSize: 28, lineHeight: 35 },
  benefits: { gap: 11, marginVertical: 10 },
  benefit: { flexDirection: "row", alignItems: "center", gap: 12 },
  benefitText: { flex: 1 },
});
