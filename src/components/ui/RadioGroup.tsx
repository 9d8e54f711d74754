import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import type { ChoiceProps } from "./option";
import { Touchable } from "./Touchable";

type Props<Value> = ChoiceProps<Value> & {
  renderOption: (label: string, isSelected: boolean) => ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The style of each option's touch area. */
  optionStyle?: StyleProp<ViewStyle>;
};

/** The roles, labels and selection that every single-choice control shares. */
export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  renderOption,
  style,
  optionStyle,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        >
          {renderOption(option.label, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
