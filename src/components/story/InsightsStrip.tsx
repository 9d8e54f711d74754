import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Story } from "@/data/generated";
import { useTheme } from "@/theme/ThemeContext";

import { listFigures } from "./listFigures";

type Props = { story: Story; onPress: () => void };

const FIGURE_COUNT = 3;

export function InsightsStrip({ story, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t("stories.insights")}
      onPress={onPress}
      style={[styles.strip, { backgroundColor: colors.surface }]}
    >
      {listFigures(t, story)
        .slice(0, FIGURE_COUNT)
        .map(({ name, value }) => (
          <View key={name} style={styles.figure}>
            <Text isCentered variant="bodyStrong">
              {value}
            </Text>
            <Text isCentered variant="caption" color="textSecondary" style={styles.label}>
              {t(`stories.figures.${name}.label`)}
            </Text>
          </View>
        ))}
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: 4, padding: 10 },
  figure: { flex: 1 },
  label: { fontSize: 12 },
  chevron: { justifyContent: "center" },
});
