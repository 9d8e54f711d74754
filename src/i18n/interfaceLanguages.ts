/** Each interface language's tag and its name in that language. */
export const INTERFACE_LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  "pt-BR": "Português (Brasil)",
  it: "Italiano",
  ru: "Русский",
  uk: "Українська",
  pl: "Polski",
  tr: "Türkçe",
  ar: "العربية",
  fa: "فارسی",
  ur: "اردو",
  hi: "हिन्दी",
  id: "Bahasa Indonesia",
  vi: "Tiếng Việt",
  ja: "日本語",
  ko: "한국어",
  "zh-Hans": "简体中文",
} as const;

export type InterfaceLanguage = keyof typeof INTERFACE_LANGUAGE_NAMES;

export const INTERFACE_LANGUAGES = Object.keys(INTERFACE_LANGUAGE_NAMES) as InterfaceLanguage[];

const RIGHT_TO_LEFT_LANGUAGES = ["ar", "fa", "ur"];
const SYSTEM_FONT_LANGUAGES = [...RIGHT_TO_LEFT_LANGUAGES, "hi", "ja", "ko", "zh-Hans"];

export type Direction = "ltr" | "rtl";

export function getDirection(language: string): Direction {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? "rtl" : "ltr";
}

/** True for the languages whose script Inter lacks. */
export function needsSystemFont(language: string): boolean {
  return SYSTEM_FONT_LANGUAGES.includes(language);
}

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.split("-")[0];
}

/** Returns the first of the device's languages that the app has, else English. */
export function matchInterfaceLanguage(deviceLanguageTags: string[]): InterfaceLanguage {
  const matches = deviceLanguageTags.flatMap((deviceTag) =>
    INTERFACE_LANGUAGES.filter(
      (language) => getPrimarySubtag(language) === getPrimarySubtag(deviceTag),
    ),
  );
  return matches[0] ?? "en";
}
