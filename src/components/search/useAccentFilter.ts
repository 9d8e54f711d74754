import { useState } from "react";

import type { AccentFilter } from "@/domain/languages";
import { useSetting } from "@/hooks/useSettings";

/** The selected accent chip. It is the default accent until the user picks one or changes the default. */
export function useAccentFilter(): [AccentFilter, (filter: AccentFilter) => void] {
  const defaultFilter = useSetting("accent");
  const [selection, setSelection] = useState({ defaultFilter, filter: defaultFilter });
  if (selection.defaultFilter !== defaultFilter) {
    setSelection({ defaultFilter, filter: defaultFilter });
  }

  return [selection.filter, (filter) => setSelection({ defaultFilter, filter })];
}
