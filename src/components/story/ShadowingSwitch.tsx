import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { isEnabled: boolean; onChange: (isEnabled: boolean) => void };

export function ShadowingSwitch({ isEnabled, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isEnabled ? "onPrimary" : "text";

  return (
    <Touchable
      role="switch"
      aria-label={t("stories.shadowing")}
      aria-checked={isEnabled}
      accessibilityHint={t("stories.shadowingHint")}
      onPress={() => onChange(!isEnabled)}
      style={styles.touchArea}
    >
      <View
        style={[styles.chip, { backgroundColor: isEnabled ? colors.primary : colors.background }]}
      >
        <Icon name={isEnabled ? "checkmark" : "chatbubbles-outline"} size={16} color={color} />
        <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
          {t("stories.shadowing")}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: PILL_RADIUS,
  },
});
