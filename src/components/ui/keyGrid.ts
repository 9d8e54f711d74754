import { useWindowDimensions } from "react-native";

import { MIN_TOUCH_SIZE, SCREEN_GUTTER } from "@/theme/metrics";

const MAX_COLUMN_COUNT = 7;

/** The number of columns of a grid of small keys, each at least `MIN_TOUCH_SIZE` wide. */
export function useColumnCount(): number {
  const { width } = useWindowDimensions();
  return Math.min(MAX_COLUMN_COUNT, Math.floor((width - 2 * SCREEN_GUTTER) / MIN_TOUCH_SIZE));
}

/** Rounded down, so that the cells of a row never exceed 100%. */
export function getColumnWidth(columnCount: number): `${number}%` {
  return `${Math.floor(1000 / columnCount) / 10}%`;
}
