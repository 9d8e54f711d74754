// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import type { InterfaceLanguage } from "./interfaceLanguages";
import { loadTranslations } from "./loadTranslations";

/** Returns an instance that holds the translations of `language` alone. */
export function createI18n(language: InterfaceLanguage): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: loadTranslations(language) } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}
