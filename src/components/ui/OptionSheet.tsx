import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeContext";

import { Icon } from "./Icon";
import type { ChoiceProps } from "./option";
import { RadioGroup } from "./RadioGroup";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props<Value> = ChoiceProps<Value> & { onClose: () => void };

/** A sheet that closes as soon as one option is chosen. */
export function OptionSheet<Value extends string | number>({
  onChange,
  onClose,
  ...choiceProps
}: Props<Value>) {
  const { colors } = useTheme();

  function selectOption(value: Value): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet title={choiceProps.label} onClose={onClose}>
      <RadioGroup
        {...choiceProps}
        onChange={selectOption}
        renderOption={(label, isSelected) => (
          <View style={[styles.option, isSelected && { backgroundColor: colors.primaryContainer }]}>
            <Text
              weight={isSelected ? "600" : "400"}
              color={isSelected ? "onPrimaryContainer" : "text"}
              style={styles.label}
            >
              {label}
            </Text>
            {isSelected && <Icon name="checkmark" color="onPrimaryContainer" />}
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 14,
  },
  label: { flex: 1 },
});
