import { INTERFACE_LANGUAGES, type InterfaceLanguage } from "../interfaceLanguages";
import { loadTranslations } from "../loadTranslations";

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}|<[^>]+>/g;
/** Arabic writes these forms without the numeral: "one clip", "two clips". */
const ARABIC_COUNTLESS_FORM_PATTERN = /_(zero|one|two)$/;
const COUNT_PLACEHOLDER = "{{count, number}}";

function flattenStrings(value: unknown, keyPath: string[] = []): [string, string][] {
  return typeof value === "string"
    ? [[keyPath.join("."), value]]
    : Object.entries(value as object).flatMap(([key, child]) =>
        flattenStrings(child, [...keyPath, key]),
      );
}

function loadStrings(language: InterfaceLanguage) {
  return new Map(flattenStrings(loadTranslations(language)));
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort();
}

const englishStrings = loadStrings("en");

describe.each(INTERFACE_LANGUAGES)("%s", (language) => {
  const strings = loadStrings(language);

  it("has every key, in each of its CLDR plural forms, and no other", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : key,
    );

    expect([...strings.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it("keeps the placeholders of each English string", () => {
    const mismatchedKeys = [...strings].filter(([key, text]) => {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX_PATTERN, "_other")) ?? "";
      const mayOmitCount = language === "ar" && ARABIC_COUNTLESS_FORM_PATTERN.test(key);
      const placeholders = listPlaceholders(mayOmitCount ? text + COUNT_PLACEHOLDER : text);
      return placeholders.join() !== listPlaceholders(englishText).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });

  it("has no empty string", () => {
    expect([...strings].filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});
