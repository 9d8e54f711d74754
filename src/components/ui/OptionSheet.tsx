import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeContext";

import { Icon } from "./Icon";
import type { ChoiceProps } from "./option";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = ChoiceProps<Value> & { onClose: () => void };

/** A sheet that closes as soon as one option is chosen. */
export function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) {
  const { colors } = useTheme();

  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              onPress={() => {
                onChange(option.value);
                onClose();
              }}
              style={[styles.option, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <Text
                weight={isSelected ? "600" : "400"}
                color={isSelected ? "onPrimaryContainer" : "text"}
                style={styles.label}
              >
                {option.label}
              </Text>
              {isSelected && <Icon name="checkmark" color="onPrimaryContainer" />}
            </Touchable>
          );
        })}
      </View>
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
    borderRadius: 14,
  },
  label: { flex: 1 },
});
