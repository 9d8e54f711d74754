import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { AccentFilter, TargetLanguage } from "@/domain/languages";
import { useQuota } from "@/hooks/useQuota";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { AccentChips } from "./AccentChips";

type Props = {
  lang: TargetLanguage;
  accentFilter: AccentFilter;
  onAccentChange: (filter: AccentFilter) => void;
};

/** The accent chips and the number of searches left today. */
export function SearchOptions({ lang, accentFilter, onAccentChange }: Props) {
  const { t } = useTranslation();
  const { searchesLeft } = useQuota();

  return (
    <View style={styles.row}>
      {lang === "en" && <AccentChips value={accentFilter} onChange={onAccentChange} />}
      <Text
        variant="caption"
        weight="500"
        color={searchesLeft === 0 ? "danger" : "textSecondary"}
        style={styles.counter}
      >
        {t("search.searchesLeft", { count: searchesLeft })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  counter: { marginStart: "auto" },
});
