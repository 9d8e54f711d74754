import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Phoneme } from "@/data/generated/types.gen";
import { MIN_TOUCH_SIZE, SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE, SERIF_FONT_FAMILY } from "@/theme/typography";

type Props = {
  phonemes: Phoneme[];
  activeIndex: number | null;
  onSelect: (index: number) => void;
};

/** Up to this many chips share one row; more wrap into rows of equal chips. */
const MAX_CHIPS_PER_ROW = 7;

export function PhonemeChips({ phonemes, activeIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const fittingChipCount = Math.floor((width - 2 * SCREEN_GUTTER) / MIN_TOUCH_SIZE);
  const rowCount = Math.ceil(phonemes.length / Math.min(MAX_CHIPS_PER_ROW, fittingChipCount));
  const widthPercent = Math.floor(1000 / Math.ceil(phonemes.length / rowCount)) / 10;

  return (
    <LeftToRight role="radiogroup" aria-label={t("lab.phonemes")} style={styles.row}>
      {phonemes.map(({ symbol }, index) => {
        const isActive = index === activeIndex;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={t("lab.phoneme", { position: index + 1, total: phonemes.length, symbol })}
            aria-checked={isActive}
            onPress={() => onSelect(index)}
            style={[styles.touchArea, { width: `${widthPercent}%` }]}
          >
            <View
              style={[styles.chip, { backgroundColor: isActive ? colors.primary : colors.surface }]}
            >
              <Text
                isTargetLanguage
                color={isActive ? "onPrimary" : "text"}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                style={styles.symbol}
              >
                {symbol}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
  touchArea: { minWidth: MIN_TOUCH_SIZE, padding: 3 },
  chip: { alignItems: "center", paddingVertical: 7, borderRadius: 12 },
  symbol: { fontFamily: SERIF_FONT_FAMILY, fontSize: 24, lineHeight: 36 },
});
