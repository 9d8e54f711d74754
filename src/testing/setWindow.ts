import { Dimensions } from "react-native";

/** Call before rendering. Each test starts at a width of 390 and a font scale of 1. */
export function setWindow(metrics: { width: number; fontScale: number }): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), ...metrics } });
}
