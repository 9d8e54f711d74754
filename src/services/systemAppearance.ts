import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** The parts of the screen that the operating system draws. */
export type SystemAppearance = {
  /** Colours the keyboard, system dialogs and text-selection menus. */
  setColorScheme(scheme: "system" | "light" | "dark"): void;
  /** Colours the window, which shows during screen transitions. */
  setBackgroundColor(color: string): void;
};

export const phoneSystemAppearance: SystemAppearance = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
  setBackgroundColor: (color) => void setBackgroundColorAsync(color),
};
