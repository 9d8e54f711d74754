import { CharisSIL_400Regular } from "@expo-google-fonts/charis-sil/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";

export const FONT_ASSETS = {
  CharisSIL_400Regular,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
};

/** iOS reaches 3.57, at which a single word no longer fits a line. */
export const MAX_FONT_SCALE = 2;
/** For text in a bar or over a picture, whose space does not scroll. */
export const MAX_FIXED_FONT_SCALE = 1.3;

/** For IPA and book text. */
export const SERIF_FONT_FAMILY = "CharisSIL_400Regular";

export const SANS_FONT_FAMILIES = {
  "400": "Inter_400Regular",
  "500": "Inter_500Medium",
  "600": "Inter_600SemiBold",
  "800": "Inter_800ExtraBold",
} as const;

export type FontWeight = keyof typeof SANS_FONT_FAMILIES;

type TypeStyle = {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  textTransform?: "uppercase";
  /** Large styles grow less than `MAX_FONT_SCALE`, as they do in the system's own apps. */
  maxFontScale?: number;
};

const TYPE_STYLES = {
  display: { fontSize: 32, lineHeight: 40, weight: "800", letterSpacing: -0.8, maxFontScale: 1.5 },
  title: { fontSize: 24, lineHeight: 31, weight: "800", letterSpacing: -0.5, maxFontScale: 1.7 },
  heading: { fontSize: 18, lineHeight: 25, weight: "600", letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 23, weight: "400" },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: "600" },
  label: { fontSize: 14, lineHeight: 20, weight: "600" },
  caption: { fontSize: 13, lineHeight: 19, weight: "400" },
  eyebrow: {
    fontSize: 12,
    lineHeight: 17,
    weight: "600",
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

export function getTypeStyle(variant: TextVariant): TypeStyle {
  return TYPE_STYLES[variant];
}
