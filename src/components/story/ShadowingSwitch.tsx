import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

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
      style={[styles.chip, { backgroundColor: isEnabled ? colors.primary : colors.background }]}
    >
      <Icon
        isInline
        name={isEnabled ? "checkmark" : "chatbubbles-outline"}
        size={18}
        color={color}
      />
      <Text variant="label" color={color}>
        {t("stories.shadowing")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
  },
});
