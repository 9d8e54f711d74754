import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import { DRAWINGS, VIEW_NAMES } from "./mouth/layers";
import { MouthDrawing } from "./mouth/MouthDrawing";
import { SAMPLE_WORD, useSampleAnimation } from "./useSampleAnimation";

/** Both views of a sample word, in place of the user's word, which the free plan locks. */
export function LockedPreview() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openPaywall } = useQuotaGate();
  const { pose, timeMs } = useSampleAnimation();

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.views}>
        {VIEW_NAMES.map((view) => (
          <View key={view} style={styles.view}>
            <MouthDrawing drawing={DRAWINGS[view]} pose={pose} timeMs={timeMs} />
          </View>
        ))}
        <View style={[styles.lock, { backgroundColor: colors.mediaOverlay }]}>
          <Icon name="lock-closed" size={14} color="onMediaOverlay" />
          <Text
            variant="caption"
            weight="600"
            color="onMediaOverlay"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {t("lab.sampleWord", { word: SAMPLE_WORD })}
          </Text>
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
  views: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
  view: { flex: 1, aspectRatio: 1 },
  lock: {
    position: "absolute",
    bottom: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: PILL_RADIUS,
  },
  texts: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 },
  button: { marginTop: 6 },
});
