import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { TargetLanguage } from "@/domain/languages";

type Props = { lang: TargetLanguage; onSelect: (term: string) => void };

const EXAMPLE_TERMS: Record<TargetLanguage, string[]> = {
  en: ["schedule", "water", "thorough", "comfortable", "hello"],
  es: ["hola", "gracias", "perro", "agua"],
  fr: ["bonjour", "merci", "croissant", "écureuil"],
  de: ["hallo", "danke", "Brötchen", "Eichhörnchen"],
};

/** The empty state of the recent searches. */
export function ExampleSearches({ lang, onSelect }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionHeader title={t("search.examples")} />
      <View style={styles.terms}>
        {EXAMPLE_TERMS[lang].map((term) => (
          <Button
            key={term}
            size="small"
            variant="surface"
            label={term}
            accessibilityLabel={t("search.searchFor", { term })}
            onPress={() => onSelect(term)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4, paddingVertical: 4 },
  terms: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
