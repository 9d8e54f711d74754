import type { ReactNode } from "react";

export function WordSheetProvider({ children }: { children: ReactNode }) {
  return children;
}
