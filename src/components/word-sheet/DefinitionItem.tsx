import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import type { Definition } from "@/data/generated/types.gen";
import { normalizeWord } from "@/domain/normalization";

type Props = {
  word: string;
  definition: Definition;
  /** Marks the definition as the one chosen for the surrounding sentence. */
  isForContext?: boolean;
};

export function DefinitionItem({ word, definition, isForContext = false }: Props) {
  const { t } = useTranslation();
  const { text, partOfSpeech, example, lemma } = definition;
  const labels = [
    partOfSpeech && t(`wordSheet.partsOfSpeech.${partOfSpeech}`),
    normalizeWord(lemma) !== normalizeWord(word) && lemma,
    isForContext && t("wordSheet.inThisSentence"),
  ].filter(Boolean);

  return (
    <View accessible style={styles.item}>
      {labels.length > 0 && (
        <Text variant="eyebrow" color="textSecondary">
          {labels.join(" · ")}
        </Text>
      )}
      <LeftToRight>
        <Text isTargetLanguage>{text.charAt(0).toUpperCase() + text.slice(1)}</Text>
        {example !== null && (
          <Text isTargetLanguage variant="caption" color="textSecondary">
            {`“${example}”`}
          </Text>
        )}
      </LeftToRight>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 3 },
});
