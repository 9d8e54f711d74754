import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MiniPlayer } from "@/components/chapter/MiniPlayer";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useTheme } from "@/theme/ThemeContext";

import type { TabParamList } from "./routes";

const TABS = {
  Search: { icon: "search", labelKey: "search" },
  Stories: { icon: "play-circle", labelKey: "stories" },
  Library: { icon: "headset", labelKey: "library" },
  Guides: { icon: "compass", labelKey: "guides" },
  Saved: { icon: "bookmark", labelKey: "saved" },
} as const;

/** Five labels share one row, so they grow less than other text. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View>
      <MiniPlayer />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "textSecondary";
          const label = t(`common.tabs.${labelKey}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text
                variant="caption"
                weight={isSelected ? "600" : "500"}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, paddingHorizontal: 2 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: 4,
  },
  label: { fontSize: 11 },
});
