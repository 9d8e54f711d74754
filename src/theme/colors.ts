import type { TargetLanguage } from "@/domain/languages";

export type ColorScheme = "light" | "dark";

/** A fill and the text colour that is readable on it. */
export type Tint = { background: string; foreground: string };

const SHARED_COLORS = {
  highlight: "#FFD84D",
  onHighlight: "#16171D",
  /** Labels and controls drawn over video, in both schemes. */
  mediaOverlay: "#101116C7",
  onMediaOverlay: "#FFFFFF",
  mediaBackground: "#101116",
  scrim: "#00000080",
};

const NEUTRAL_COLORS = {
  light: {
    background: "#F3F3F6",
    surface: "#FFFFFF",
    surfaceMuted: "#E6E7EC",
    text: "#16171D",
    textSecondary: "#5E6170",
    border: "#E2E3E9",
    success: "#1E7034",
    successContainer: "#DDF0DF",
    danger: "#B3261E",
    dangerContainer: "#FBE3E0",
    inverseSurface: "#24252E",
    onInverseSurface: "#F3F3F6",
    onPrimary: "#FFFFFF",
  },
  dark: {
    background: "#101116",
    surface: "#1C1D25",
    surfaceMuted: "#2D2F3A",
    text: "#F3F3F6",
    textSecondary: "#A3A6B5",
    border: "#2D2F3A",
    success: "#86D597",
    successContainer: "#17331F",
    danger: "#FFB4AB",
    dangerContainer: "#44201D",
    inverseSurface: "#E6E7EC",
    onInverseSurface: "#16171D",
    onPrimary: "#101116",
  },
};

type PrimaryColors = {
  primary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
};

function definePrimaryColors(
  primary: string,
  primaryContainer: string,
  onPrimaryContainer: string,
): PrimaryColors {
  return { primary, primaryContainer, onPrimaryContainer };
}

const PRIMARY_COLORS = {
  light: {
    en: definePrimaryColors("#4453C9", "#E2E5FA", "#2C3794"),
    es: definePrimaryColors("#BD461B", "#FBE5DA", "#8A3010"),
    fr: definePrimaryColors("#0B7285", "#D8F0F4", "#085666"),
    de: definePrimaryColors("#2B7A3D", "#DDF0DF", "#1E5C2D"),
  },
  dark: {
    en: definePrimaryColors("#9AA5FF", "#262B52", "#C3C9FF"),
    es: definePrimaryColors("#FFA584", "#48251A", "#FFCDB9"),
    fr: definePrimaryColors("#6CCFE0", "#12363E", "#AEE6F0"),
    de: definePrimaryColors("#86D597", "#1A3822", "#B9E8C3"),
  },
};

const TINTS = {
  light: {
    green: { background: "#DDF0DF", foreground: "#1E5C2D" },
    teal: { background: "#D8F0F4", foreground: "#085666" },
    amber: { background: "#FBE9CF", foreground: "#7A4A05" },
    purple: { background: "#F1DFF3", foreground: "#6E2679" },
    indigo: { background: "#E2E5FA", foreground: "#2C3794" },
    red: { background: "#FBE3E0", foreground: "#8C1D18" },
  },
  dark: {
    green: { background: "#1A3822", foreground: "#B9E8C3" },
    teal: { background: "#12363E", foreground: "#AEE6F0" },
    amber: { background: "#3F2E12", foreground: "#F7D7A3" },
    purple: { background: "#3A2140", foreground: "#EBC4F1" },
    indigo: { background: "#262B52", foreground: "#C3C9FF" },
    red: { background: "#44201D", foreground: "#FFC9C2" },
  },
};

export type Colors = typeof SHARED_COLORS & typeof NEUTRAL_COLORS.light & PrimaryColors;
export type ColorName = keyof Colors;
export type TintName = keyof typeof TINTS.light;

export type Theme = {
  scheme: ColorScheme;
  colors: Colors;
  tints: Record<TintName, Tint>;
};

export function createTheme(scheme: ColorScheme, lang: TargetLanguage): Theme {
  return {
    scheme,
    colors: {
      ...SHARED_COLORS,
      ...NEUTRAL_COLORS[scheme],
      ...PRIMARY_COLORS[scheme][lang],
    },
    tints: TINTS[scheme],
  };
}
