import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AccentSheet } from "@/components/search/AccentSheet";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { AccentFilter } from "@/domain/languages";
import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

export type AccentChoice = { value: AccentFilter; onChange: (value: AccentFilter) => void };

export function AccentMenu({ value, onChange }: AccentChoice) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t("player.accentFilterLabel", { accent: t(`common.accentNames.${value}`) })}
        onPress={() => setIsOpen(true)}
        style={styles.touchArea}
      >
        <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
          <Text
            variant="caption"
            weight="600"
            color="onPrimaryContainer"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {t(`common.accents.${value}`)}
          </Text>
          <Icon name="chevron-down" size={13} color="onPrimaryContainer" />
        </View>
      </Touchable>
      {isOpen && (
        <AccentSheet
          label={t("search.accent")}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", marginEnd: 2 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: PILL_RADIUS,
  },
});
