import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MouthIllustration } from "@/components/lab/mouth/MouthIllustration";
import { Text } from "@/components/ui/Text";
import { FREE_DAILY_SEARCH_LIMIT, type PaywallReason } from "@/domain/quota";

type Props = { reason: PaywallReason };

const ILLUSTRATION_SIZE = 76;
/** In a shorter window, divided by the font scale, the illustrations would push the price out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 720;

/** Names the limit that opened Paywall. */
export function PaywallHeading({ reason }: Props) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_ILLUSTRATED_WINDOW_HEIGHT;

  return (
    <View style={styles.heading}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  illustrations: { flexDirection: "row", gap: 10, marginBottom: 8 },
  illustration: { borderRadius: 20, overflow: "hidden" },
  largeTitle: { fontSize: 28, lineHeight: 35 },
});
