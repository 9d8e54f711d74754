import { useEffect } from "react";

import { useSetting } from "@/hooks/useSettings";
import { useServices } from "@/services/ServicesContext";
import { useTheme } from "@/theme/ThemeContext";

/** Makes the system's own interface follow the theme setting instead of the device's. */
export function useSystemAppearance(): void {
  const { systemAppearance } = useServices();
  const themeSetting = useSetting("theme");
  const { background } = useTheme().colors;

  useEffect(() => systemAppearance.setColorScheme(themeSetting), [systemAppearance, themeSetting]);
  useEffect(() => systemAppearance.setBackgroundColor(background), [systemAppearance, background]);
}
