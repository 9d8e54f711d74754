import type { ReactNode } from "react";

import { createBookTheme } from "@/theme/bookTheme";
import { ThemeContext, useTheme } from "@/theme/ThemeContext";

type Props = { color: string; children: ReactNode };

/** Draws `children` in a book's colours. Sheets belong outside it: their content is portalled. */
export function BookTheme({ color, children }: Props) {
  return <ThemeContext value={createBookTheme(useTheme(), color)}>{children}</ThemeContext>;
}
