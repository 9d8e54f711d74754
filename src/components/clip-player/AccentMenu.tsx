import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { ACCENT_FILTERS, type AccentFilter } from "@/domain/languages";
import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { value: AccentFilter; onChange: (value: AccentFilter) => void };

/** The accent filter, drawn over the corner of the video. */
export function AccentMenu({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const accentName = t(`common.accentNames.${value}`);

  return (
    <>
      <Touchable
        aria-label={t("player.accentFilterLabel", { accent: accentName })}
        onPress={() => setIsOpen(true)}
        style={styles.touchArea}
      >
        <View style={[styles.pill, { backgroundColor: colors.mediaOverlay }]}>
          <Text variant="caption" weight="600" color="onMediaOverlay" maxFontSizeMultiplier={1.3}>
            {accentName}
          </Text>
          <Icon name="chevron-down" size={14} color="onMediaOverlay" />
        </View>
      </Touchable>
      {isOpen && (
        <OptionSheet
          label={t("search.accent")}
          options={ACCENT_FILTERS.map((filter) => ({
            value: filter,
            label: t(`common.accentNames.${filter}`),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    position: "absolute",
    bottom: 6,
    end: 12,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: PILL_RADIUS,
  },
});
