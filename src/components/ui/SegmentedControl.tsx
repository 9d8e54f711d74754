import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FONT_SCALE } from "@/theme/typography";

import type { ChoiceProps } from "./option";
import { RadioGroup } from "./RadioGroup";
import { Text } from "./Text";

type Props<Value> = ChoiceProps<Value> & { maxFontScale?: number; style?: StyleProp<ViewStyle> };

export function SegmentedControl<Value extends string | number>({
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...choiceProps
}: Props<Value>) {
  const { colors, scheme } = useTheme();
  const selectedBackground = scheme === "dark" ? colors.primary : colors.surface;
  const selectedColor = scheme === "dark" ? "onPrimary" : "text";

  return (
    <RadioGroup
      {...choiceProps}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
      optionStyle={styles.touchArea}
      renderOption={(label, isSelected) => (
        <View style={[styles.segment, isSelected && { backgroundColor: selectedBackground }]}>
          <Text
            isCentered
            variant="label"
            maxFontSizeMultiplier={maxFontScale}
            color={isSelected ? selectedColor : "textSecondary"}
          >
            {label}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: 13 },
  touchArea: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 8, borderRadius: 10 },
});
