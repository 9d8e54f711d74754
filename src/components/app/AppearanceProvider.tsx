import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";

import { createI18n } from "@/i18n/createI18n";
import {
  getDirection,
  type InterfaceLanguage,
  matchInterfaceLanguage,
} from "@/i18n/interfaceLanguages";
import type { Settings } from "@/storage/settingsRepository";
import { createTheme } from "@/theme/colors";
import { ThemeContext } from "@/theme/ThemeContext";

type Props = {
  settings: Settings;
  onLanguageChange?: (language: InterfaceLanguage) => void;
  children: ReactNode;
};

/** Applies the theme, the interface language and its direction. */
export function AppearanceProvider({ settings, onLanguageChange, children }: Props) {
  const deviceLanguageTags = useLocales().map((locale) => locale.languageTag);
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const language = settings.uiLang ?? matchInterfaceLanguage(deviceLanguageTags);
  const scheme = settings.theme === "system" ? deviceScheme : settings.theme;
  // A new context value re-renders every screen.
  const i18n = useMemo(() => createI18n(language), [language]);
  const theme = useMemo(
    () => createTheme(scheme, settings.targetLang),
    [scheme, settings.targetLang],
  );

  useEffect(() => {
    onLanguageChange?.(language);
  }, [language, onLanguageChange]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <View
          style={[
            styles.root,
            { direction: getDirection(language), backgroundColor: theme.colors.background },
          ]}
        >
          {children}
        </View>
      </ThemeContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
