import type { Colors } from "@/theme/colors";

export type WordColors = { color: string; backgroundColor?: string };

export function getHighlightColors(colors: Colors): WordColors {
  return { color: colors.onHighlight, backgroundColor: colors.highlight };
}
