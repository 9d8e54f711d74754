import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import type { Audiobook } from "@/data/generated";
import { useTheme } from "@/theme/ThemeContext";

type Props = { book: Audiobook };

/** Returns the voice's label, then those for a retold text and a synthetic recording. */
export function useBookLabels({ voice, lang, isRetold, isSynthetic }: Audiobook): string[] {
  const { t } = useTranslation();
  return [
    voice === "none" ? t(`common.languages.${lang}`) : t(`library.voices.${voice}`),
    ...(isRetold ? [t("library.retold")] : []),
    ...(isSynthetic ? [t("common.synthetic")] : []),
  ];
}

export function BookBadges({ book }: Props) {
  const { colors } = useTheme();
  const mutedTint = { background: colors.surfaceMuted, foreground: colors.textSecondary };

  return (
    <View style={styles.badges}>
      {useBookLabels(book).map((label, index) => (
        <Badge key={label} label={label} tint={index > 0 ? mutedTint : undefined} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 5 },
});
