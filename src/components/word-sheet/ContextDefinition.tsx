import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SkeletonList } from "@/components/ui/Skeleton";
import type { Definition } from "@/data/generated/types.gen";
import { useTheme } from "@/theme/ThemeContext";

import { DefinitionList } from "./DefinitionList";

type Props = {
  word: string;
  gloss?: string;
  definitions: Definition[];
  hasContext: boolean;
  isLoading: boolean;
  /** Set if the lookup failed. */
  onRetry?: () => void;
};

export function ContextDefinition({
  word,
  gloss,
  definitions,
  hasContext,
  isLoading,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A key word without an authored meaning has the dictionary's as its gloss.
  const allDefinitions =
    gloss && gloss !== definitions[0]?.text
      ? [{ text: gloss, partOfSpeech: null, example: null, lemma: word }, ...definitions]
      : definitions;
  const isEmpty = allDefinitions.length === 0;

  return (
    <Card aria-live="polite" style={[styles.card, { backgroundColor: colors.background }]}>
      {isEmpty && isLoading ? (
        <SkeletonList rowCount={3} rowHeight={16} />
      ) : (
        <DefinitionList
          word={word}
          definitions={allDefinitions}
          collapsedCount={1}
          hasContext={hasContext}
        />
      )}
      {isEmpty && !isLoading && onRetry && (
        <Button
          label={t("common.retry")}
          icon="refresh"
          variant="tonal"
          size="small"
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  retry: { alignSelf: "flex-start" },
});
