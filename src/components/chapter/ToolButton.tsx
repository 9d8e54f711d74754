import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

/** Without `onPress` the button is disabled. */
type Props = { icon: IconName; label: string; accessibilityLabel?: string; onPress?: () => void };

const MAX_LABEL_FONT_SCALE = 1.2;

export function ToolButton({ icon, label, accessibilityLabel = label, onPress }: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={!onPress}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={20} />
      <Text
        isCentered
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: 2, minHeight: 46, paddingTop: 4 },
  label: { fontSize: 12, lineHeight: 16 },
});
