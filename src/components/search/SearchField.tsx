import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { FieldError } from "@/components/ui/FieldError";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FONT_SCALE, SANS_FONT_FAMILIES } from "@/theme/typography";
import { useIsLargeText } from "@/theme/useFontScale";

type Props = {
  value: string;
  errorMessage?: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
};

export function SearchField({ value, errorMessage, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  // A placeholder does not wrap.
  const placeholder = t(useIsLargeText() ? "common.tabs.search" : "search.placeholder");
  const borderColor = errorMessage ? colors.danger : colors.primary;

  return (
    <View style={styles.container}>
      <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
        <Icon name="search" color="primary" />
        <TextInput
          role="searchbox"
          aria-label={t("search.fieldLabel")}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          enterKeyHint="search"
          autoCapitalize="none"
          // The keyboard's language is rarely the target language, and names must stay as typed.
          autoCorrect={false}
          autoComplete="off"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { color: colors.text }]}
        />
        {value !== "" && (
          <>
            <IconButton
              icon="close-circle"
              color="textSecondary"
              label={t("search.clearField")}
              onPress={() => onChange("")}
            />
            <IconButton
              icon="arrow-forward"
              variant="filled"
              label={t("search.submit")}
              onPress={onSubmit}
            />
          </>
        )}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: 16,
    paddingEnd: 6,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    paddingStart: 12,
    fontFamily: SANS_FONT_FAMILIES["400"],
    fontSize: 17,
    // The field's border and the caret show the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
