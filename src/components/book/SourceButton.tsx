import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { LessonSource } from "@/data/generated";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

type Props = { source: LessonSource; onPress: () => void };

export function SourceButton({ source, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <Touchable aria-label={t("player.sourceLabel", source)} onPress={onPress} style={styles.button}>
      <Icon isInline name="information-circle-outline" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" isTargetLanguage style={styles.text}>
        {[source.speaker, source.license].filter(Boolean).join(" · ")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flexShrink: 1 },
});
