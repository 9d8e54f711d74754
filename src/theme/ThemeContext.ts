import { createRequiredContext } from "@/utils/createRequiredContext";

import type { Theme } from "./colors";

export const [ThemeContext, useTheme] = createRequiredContext<Theme>("ThemeContext");
