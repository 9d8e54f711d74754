export const TARGET_LANGUAGES = ["en", "es", "fr", "de"] as const;
export type TargetLanguage = (typeof TARGET_LANGUAGES)[number];

export const ACCENTS = ["US", "UK", "AU"] as const;
export type Accent = (typeof ACCENTS)[number];

export const ACCENT_FILTERS = ["all", ...ACCENTS] as const;
export type AccentFilter = (typeof ACCENT_FILTERS)[number];

/** Only English has accents; `undefined` means any accent. */
export function resolveAccent(
  lang: TargetLanguage,
  accentFilter: AccentFilter,
): Accent | undefined {
  return lang === "en" && accentFilter !== "all" ? accentFilter : undefined;
}
