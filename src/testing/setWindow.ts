import { Dimensions } from "react-native";

/** Call before rendering. React Native's mock reports a width of 750 and a font scale of 2. */
export function setWindow(metrics: { width: number; fontScale: number }): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), ...metrics } });
}
