import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import type { Accent } from "@/data/generated";
import { useTheme } from "@/theme/ThemeContext";

type Props = { accent: Accent; isSynthetic?: boolean };

/** Labels a recording at the top of its stage. */
export function StageMarks({ accent, isSynthetic = false }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tint = { background: colors.mediaOverlay, foreground: colors.onMediaOverlay };

  return (
    <View testID="clip-marks" style={styles.marks}>
      {accent !== "none" && <Badge label={t(`common.accents.${accent}`)} tint={tint} />}
      {isSynthetic && (
        <Badge label={t("common.synthetic")} icon="hardware-chip-outline" tint={tint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    position: "absolute",
    top: 12,
    start: 12,
    end: 12,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
  },
});
