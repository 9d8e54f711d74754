import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { Definition } from "@/data/generated/types.gen";

import { DefinitionItem } from "./DefinitionItem";

type Props = {
  word: string;
  definitions: Definition[];
  /** How many definitions show until the user asks for the rest. */
  collapsedCount: number;
  hasContext: boolean;
};

export function DefinitionList({ word, definitions, collapsedCount, hasContext }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (definitions.length === 0) {
    return <Text color="textSecondary">{t("wordSheet.definitionUnavailable")}</Text>;
  }
  return (
    <View style={styles.list}>
      {(isExpanded ? definitions : definitions.slice(0, collapsedCount)).map(
        (definition, index) => (
          <DefinitionItem
            key={index}
            word={word}
            definition={definition}
            isForContext={hasContext && index === 0}
          />
        ),
      )}
      {definitions.length > collapsedCount && (
        <Button
          label={t(isExpanded ? "wordSheet.fewerMeanings" : "wordSheet.moreMeanings")}
          trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  toggle: { alignSelf: "flex-start", marginVertical: -12, paddingHorizontal: 0 },
});
