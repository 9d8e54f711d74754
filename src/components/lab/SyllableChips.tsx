import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import type { Syllable } from "@/data/generated/types.gen";
import { useTheme } from "@/theme/ThemeContext";

type Props = { syllables: Syllable[] };

const STRESS_MARKS = { primary: "ˈ", secondary: "ˌ", none: "" };

function formatSyllable({ text, ipa, stress }: Syllable): string {
  // A syllable without letters of its own shows its IPA, which has no upper case.
  const isSpelled = text !== ipa || /^[a-z]+$/.test(text);
  return STRESS_MARKS[stress] + (stress === "primary" && isSpelled ? text.toUpperCase() : text);
}

export function SyllableChips({ syllables }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <LeftToRight role="list" style={styles.row}>
      {syllables.map((syllable, index) => {
        const { text, stress, wordIndex } = syllable;
        const isPrimary = stress === "primary";
        const endsWord = (syllables[index + 1]?.wordIndex ?? wordIndex) !== wordIndex;
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={t(`lab.syllable.${stress}`, { text })}
            style={[
              styles.chip,
              {
                backgroundColor: isPrimary ? colors.primary : colors.primaryContainer,
                borderColor: stress === "none" ? colors.primaryContainer : colors.primary,
              },
              endsWord && styles.lastOfWord,
            ]}
          >
            <Text
              isTargetLanguage
              weight="500"
              color={isPrimary ? "onPrimary" : "onPrimaryContainer"}
            >
              {formatSyllable(syllable)}
            </Text>
          </View>
        );
      })}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexShrink: 1, flexWrap: "wrap", gap: 5 },
  chip: { paddingHorizontal: 10, paddingVertical: 5, borderWidth: 1.5, borderRadius: 10 },
  lastOfWord: { marginEnd: 8 },
});
