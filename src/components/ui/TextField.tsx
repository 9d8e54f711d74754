import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useTheme } from "@/theme/ThemeContext";
import { MAX_FONT_SCALE, SANS_FONT_FAMILIES } from "@/theme/typography";

import { FieldError } from "./FieldError";
import { Text } from "./Text";

type Props = TextInputProps & { label: string; errorMessage?: string };

export function TextField({ label, errorMessage, style, ...inputProps }: Props) {
  const { colors, scheme } = useTheme();

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.danger : colors.primary,
          },
          style,
        ]}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 2,
    borderRadius: 14,
    fontFamily: SANS_FONT_FAMILIES["400"],
    fontSize: 16,
    // The caret shows the focus, and an outline would cover the error colour.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
