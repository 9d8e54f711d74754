import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import type { ChoiceProps } from "./option";
import { RadioGroup } from "./RadioGroup";
import { Text } from "./Text";

export function ChipGroup<Value extends string | number>(choiceProps: ChoiceProps<Value>) {
  const { colors } = useTheme();

  return (
    <RadioGroup
      {...choiceProps}
      style={styles.group}
      optionStyle={styles.touchArea}
      renderOption={(label, isSelected) => (
        <View
          style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
        >
          <Text variant="label" color={isSelected ? "onPrimary" : "text"}>
            {label}
          </Text>
        </View>
      )}
    />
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
