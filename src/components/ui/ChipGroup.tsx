import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import type { ChoiceProps } from "./option";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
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
            <View
              style={[
                styles.chip,
                { backgroundColor: isSelected ? colors.primary : colors.surface },
              ]}
            >
              <Text variant="label" color={isSelected ? "onPrimary" : "text"}>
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
  group: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: 6 },
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minWidth: MIN_TOUCH_SIZE + 2,
    alignItems: "center",
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: PILL_RADIUS,
  },
});
