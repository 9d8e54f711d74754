import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { Story } from "@/data/generated";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";
import { useFontScale } from "@/theme/useFontScale";

import { listFigures } from "./listFigures";

type Props = { story: Story; onWordPress: (word: string) => void; onClose: () => void };

const VALUE_WIDTH = 68;

export function InsightsSheet({ story, onWordPress, onClose }: Props) {
  const { t } = useTranslation();
  const valueWidth = VALUE_WIDTH * Math.min(useFontScale(), MAX_FIXED_FONT_SCALE);
  const { hardestWords } = story.insights;

  return (
    <Sheet title={t("stories.insights")} onClose={onClose}>
      <Text color="textSecondary">{t(`stories.levelDescriptions.${story.level}`)}</Text>
      {listFigures(t, story).map(({ name, value }) => (
        <View key={name} accessible style={styles.figure}>
          <Text
            isCentered
            variant="title"
            color="primary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={{ minWidth: valueWidth }}
          >
            {value}
          </Text>
          <View style={styles.texts}>
            <Text variant="label">{t(`stories.figures.${name}.label`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`stories.figures.${name}.explanation`)}
            </Text>
          </View>
        </View>
      ))}
      {hardestWords.length > 0 && (
        <View>
          <SectionHeader title={t("stories.hardestWords")} />
          <View style={styles.words}>
            {hardestWords.map((word) => (
              <Button
                key={word}
                label={word}
                accessibilityLabel={t("transcript.lookUp", { word })}
                variant="tonal"
                size="small"
                onPress={() => onWordPress(word)}
              />
            ))}
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
  words: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
