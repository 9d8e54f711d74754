import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Headword } from "@/components/ui/Headword";
import { IpaText } from "@/components/ui/IpaText";
import { Skeleton } from "@/components/ui/Skeleton";
import { useTheme } from "@/theme/ThemeContext";

type Props = {
  word: string;
  ipa: ReactNode;
  isLoading?: boolean;
  isEstimated?: boolean;
  isSynthetic?: boolean;
  /** Controls beside the word. They wrap below a long one. */
  children: ReactNode;
};

/** Some parents are cards. */
const CARD_PADDING_WIDTH = 32;

export function WordHeading({ word, ipa, isLoading, isEstimated, isSynthetic, children }: Props) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const hasSyntheticBadge = isSynthetic && !isLoading;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Headword role="heading" text={word} reservedWidth={CARD_PADDING_WIDTH} />
          {ipa ? <IpaText size={20}>{ipa}</IpaText> : null}
          {!ipa && isLoading && <Skeleton width={110} height={21} style={styles.ipaSkeleton} />}
        </View>
        <View style={styles.controls}>{children}</View>
      </View>
      {(isEstimated || hasSyntheticBadge) && (
        <View style={styles.badges}>
          {isEstimated && <Badge label={t("wordSheet.estimated")} tint={tints.amber} />}
          {hasSyntheticBadge && (
            <Badge label={t("common.synthetic")} icon="hardware-chip-outline" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  texts: { flexGrow: 1, flexShrink: 1 },
  ipaSkeleton: { marginVertical: 4 },
  controls: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: 10 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
