import type { ReactNode } from "react";

export function AudiobookProvider({ children }: { children: ReactNode }) {
  return children;
}
