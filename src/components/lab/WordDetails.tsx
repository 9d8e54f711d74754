import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { DefinitionList } from "@/components/word-sheet/DefinitionList";
import type { Pronunciation } from "@/data/generated/types.gen";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { DetailTabs, type DetailTab } from "./DetailTabs";

type Props = {
  pronunciation: Pronunciation;
  hasContext: boolean;
  onOpenWord: (word: string) => void;
};

const COLLAPSED_DEFINITION_COUNT = 3;

export function WordDetails({ pronunciation, hasContext, onOpenWord }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [tab, setTab] = useState<DetailTab>("definitions");

  function renderTab() {
    if (tab === "definitions") {
      return (
        <DefinitionList
          word={pronunciation.word}
          definitions={pronunciation.definitions}
          collapsedCount={COLLAPSED_DEFINITION_COUNT}
          hasContext={hasContext}
        />
      );
    }
    if (pronunciation[tab].length === 0) {
      return <Text color="textSecondary">{t(`lab.empty.${tab}`)}</Text>;
    }
    return (
      <LeftToRight style={styles.words}>
        {pronunciation[tab].map((word) => (
          <Touchable
            key={word}
            aria-label={word}
            onPress={() => onOpenWord(word)}
            style={[styles.word, { backgroundColor: colors.background }]}
          >
            <Text isTargetLanguage weight="500">
              {word}
            </Text>
          </Touchable>
        ))}
      </LeftToRight>
    );
  }

  return (
    <Card style={styles.card}>
      <DetailTabs selectedTab={tab} onSelect={setTab} />
      <View style={styles.panel}>{renderTab()}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  panel: { padding: 16 },
  words: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  word: {
    flexShrink: 1,
    justifyContent: "center",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: 12,
  },
});
