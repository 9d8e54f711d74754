import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import type { ChoiceProps } from "./option";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = ChoiceProps<Value> & { style?: StyleProp<ViewStyle> };

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const { colors, scheme } = useTheme();
  const selectedBackground = scheme === "dark" ? colors.primary : colors.surface;
  const selectedColor = scheme === "dark" ? "onPrimary" : "text";

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedBackground }]}>
              <Text isCentered variant="label" color={isSelected ? selectedColor : "textSecondary"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: 13 },
  touchArea: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 8, borderRadius: 10 },
});
