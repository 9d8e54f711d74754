/* eslint-disable @typescript-eslint/no-require-imports -- require() evaluates a locale only when it is selected. */
import type { ResourceKey } from "i18next";

import type { InterfaceLanguage } from "./interfaceLanguages";

export function loadTranslations(language: InterfaceLanguage): ResourceKey {
  return language === "ar" ? require("./locales/ar").default : require("./locales/en").default;
}
