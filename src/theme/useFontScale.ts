import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "./typography";

const MIN_LARGE_FONT_SCALE = 1.5;

/** The factor by which the system's text size setting enlarges the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True from the font scale at which a layout needs another arrangement, not just more height. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
