import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { useIsLargeText } from "@/theme/useFontScale";

const DETAIL_TABS = ["definitions", "synonyms", "rhymes", "soundAlikes"] as const;
export type DetailTab = (typeof DETAIL_TABS)[number];

type Props = { selectedTab: DetailTab; onSelect: (tab: DetailTab) => void };

/** Scrolls sideways where four translated labels do not fit in one row; large text wraps. */
export function DetailTabs({ selectedTab, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={t("lab.details")}
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: colors.border }]}
      contentContainerStyle={[styles.tabs, isLargeText && styles.wrappedTabs]}
    >
      {DETAIL_TABS.map((tab) => {
        const isSelected = tab === selectedTab;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, { borderColor: isSelected ? colors.primary : colors.surface }]}
          >
            <Text
              isCentered
              variant="caption"
              weight="600"
              color={isSelected ? "primary" : "textSecondary"}
            >
              {t(`lab.tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: 4 },
  wrappedTabs: { width: "100%", flexWrap: "wrap", columnGap: 24 },
  tab: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: 3,
    paddingTop: 3,
    borderBottomWidth: 3,
  },
});
