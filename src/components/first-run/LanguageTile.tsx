import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IpaText } from "@/components/ui/IpaText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { TargetLanguage } from "@/domain/languages";
import { createTheme } from "@/theme/colors";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { useIsLargeText } from "@/theme/useFontScale";

type Props = { lang: TargetLanguage; isSelected: boolean; onSelect: () => void };

const GREETINGS = {
  en: { word: "hello", ipa: "həˈloʊ" },
  es: { word: "hola", ipa: "ˈo.la" },
  fr: { word: "bonjour", ipa: "bɔ̃ˈʒuʁ" },
  de: { word: "hallo", ipa: "ˈha.lo" },
};

export function LanguageTile({ lang, isSelected, onSelect }: Props) {
  const { t } = useTranslation();
  const { primary, primaryContainer, onPrimaryContainer } = createTheme(
    useTheme().scheme,
    lang,
  ).colors;
  const isLargeText = useIsLargeText();
  const name = t(`common.languages.${lang}`);
  const textStyle = { color: onPrimaryContainer };

  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.tile,
        isLargeText && styles.fullWidth,
        { backgroundColor: primaryContainer, borderColor: isSelected ? primary : primaryContainer },
      ]}
    >
      <View style={styles.header}>
        <Text variant="caption" weight="600" style={[styles.name, textStyle]}>
          {name}
        </Text>
        <Icon name={isSelected ? "checkmark-circle" : "ellipse-outline"} colorValue={primary} />
      </View>
      <View>
        <Text isTargetLanguage variant="title">
          {GREETINGS[lang].word}
        </Text>
        <IpaText style={textStyle}>{GREETINGS[lang].ipa}</IpaText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    minHeight: 122,
    justifyContent: "space-between",
    padding: 12,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
  fullWidth: { flexBasis: "100%" },
  header: { flexDirection: "row", alignItems: "center", gap: 4 },
  name: { flex: 1 },
});
