import type { Theme } from "./colors";

const WHITE = "#FFFFFF";

/** White on a book's colour, in both schemes. The server's palette keeps the text above 4.5:1. */
export function createBookTheme(theme: Theme, bookColor: string): Theme {
  return {
    ...theme,
    colors: {
      ...theme.colors,
      background: bookColor,
      surface: bookColor,
      surfaceMuted: "#FFFFFF40",
      text: WHITE,
      textSecondary: "#FFFFFFBF",
      primary: WHITE,
      onPrimary: bookColor,
      primaryContainer: "#00000040",
      onPrimaryContainer: WHITE,
      success: WHITE,
      danger: WHITE,
    },
  };
}
