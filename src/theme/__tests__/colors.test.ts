import { TARGET_LANGUAGES } from "@/domain/languages";

import { createTheme } from "../colors";

const TEXT_ON_FILL_PAIRS = [
  ["text", "background"],
  ["textSecondary", "background"],
  ["textSecondary", "surface"],
  ["textSecondary", "surfaceMuted"],
  ["primary", "background"],
  ["primary", "surface"],
  ["onPrimary", "primary"],
  ["onPrimaryContainer", "primaryContainer"],
  ["danger", "dangerContainer"],
  ["success", "successContainer"],
  ["onHighlight", "highlight"],
  ["onInverseSurface", "inverseSurface"],
] as const;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"] as const)("%s scheme", (scheme) => {
  it.each(TARGET_LANGUAGES)("has a text contrast of 4.5 or more in %s", (lang) => {
    const { colors } = createTheme(scheme, lang);

    const failingPairs = TEXT_ON_FILL_PAIRS.filter(
      ([text, fill]) => getContrastRatio(colors[text], colors[fill]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
