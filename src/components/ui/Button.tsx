import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { CORNER_RADIUS, MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { type ControlVariant, getControlColors } from "./controlColors";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: ControlVariant;
  size?: "large" | "small";
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = "filled",
  size = "large",
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props) {
  const { colors } = useTheme();
  const { background, foreground } = getControlColors(variant);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon isInline name={icon} size={18} color={foreground} />}
      <Text
        isCentered
        variant={size === "large" ? "bodyStrong" : "label"}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon isInline name={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 6,
  },
  large: { minHeight: 52, paddingHorizontal: 18, gap: 8, borderRadius: CORNER_RADIUS },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6, borderRadius: PILL_RADIUS },
  label: { flexShrink: 1 },
});
