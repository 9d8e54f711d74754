// require() evaluates a locale only when it is selected.
import type { ResourceKey } from "i18next";

import type { InterfaceLanguage } from "./interfaceLanguages";

const LOCALE_LOADERS: Record<InterfaceLanguage, () => ResourceKey> = {
  en: () => require("./locales/en.json"),
  es: () => require("./locales/es.json"),
  fr: () => require("./locales/fr.json"),
  de: () => require("./locales/de.json"),
  "pt-BR": () => require("./locales/pt-BR.json"),
  it: () => require("./locales/it.json"),
  ru: () => require("./locales/ru.json"),
  uk: () => require("./locales/uk.json"),
  pl: () => require("./locales/pl.json"),
  tr: () => require("./locales/tr.json"),
  ar: () => require("./locales/ar.json"),
  fa: () => require("./locales/fa.json"),
  ur: () => require("./locales/ur.json"),
  hi: () => require("./locales/hi.json"),
  id: () => require("./locales/id.json"),
  vi: () => require("./locales/vi.json"),
  ja: () => require("./locales/ja.json"),
  ko: () => require("./locales/ko.json"),
  "zh-Hans": () => require("./locales/zh-Hans.json"),
};

export function loadTranslations(language: InterfaceLanguage): ResourceKey {
  return LOCALE_LOADERS[language]();
}
