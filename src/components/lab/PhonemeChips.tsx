import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getColumnWidth, useColumnCount } from "@/components/ui/keyGrid";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Phoneme } from "@/data/generated/types.gen";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE, SERIF_FONT_FAMILY } from "@/theme/typography";

type Props = {
  phonemes: Phoneme[];
  activeIndex: number | null;
  onSelect: (index: number) => void;
};

export function PhonemeChips({ phonemes, activeIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowCount = Math.ceil(phonemes.length / useColumnCount());
  const width = getColumnWidth(Math.ceil(phonemes.length / rowCount));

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
            style={[styles.touchArea, { width }]}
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
