import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getColumnWidth, useColumnCount } from "@/components/ui/keyGrid";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { LetterCount } from "@/data/generated/types.gen";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = {
  letters: LetterCount[];
  selectedLetter: string;
  onSelect: (letter: string) => void;
};

/** The API files words that start with a digit or a symbol under this entry. */
const NON_LETTER_ENTRY = "#";

export function LetterIndex({ letters, selectedLetter, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = getColumnWidth(useColumnCount());

  return (
    <LeftToRight role="radiogroup" aria-label={t("dictionary.letters")} style={styles.grid}>
      {letters.map(({ letter, wordCount }) => {
        const isSelected = letter === selectedLetter;
        return (
          <Touchable
            key={letter}
            role="radio"
            aria-label={letter === NON_LETTER_ENTRY ? t("dictionary.otherCharacters") : letter}
            aria-checked={isSelected}
            disabled={wordCount === 0}
            onPress={() => onSelect(letter)}
            style={[styles.cell, { width }]}
          >
            <View
              style={[
                styles.key,
                { backgroundColor: isSelected ? colors.primary : colors.surface },
              ]}
            >
              <Text isTargetLanguage variant="bodyStrong" color={isSelected ? "onPrimary" : "text"}>
                {letter}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -2 },
  cell: { minHeight: MIN_TOUCH_SIZE, padding: 2 },
  key: { flexGrow: 1, alignItems: "center", justifyContent: "center", borderRadius: 10 },
});
