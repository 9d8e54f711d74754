import { StyleSheet } from "react-native";

import type { ColorName } from "@/theme/colors";
import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { type ControlVariant, getControlColors } from "./controlColors";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  size?: number;
  color?: ColorName;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  size = MIN_TOUCH_SIZE,
  color,
  isChecked,
  isDisabled = false,
}: Props) {
  const { colors } = useTheme();
  const { background, foreground } = getControlColors(variant);

  return (
    <Touchable
      role={isChecked === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
});
