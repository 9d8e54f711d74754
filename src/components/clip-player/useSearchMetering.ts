import { useEffect, useEffectEvent, useRef } from "react";

import type { SearchRequest } from "@/data/clipQueries";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { useRecentSearchActions } from "@/hooks/useRecentSearches";

/** Counts the search and adds it to the recent ones the first time that `isChargeable` is true. */
export function useSearchMetering(
  { term, lang, accent }: SearchRequest,
  isChargeable: boolean,
): void {
  const { recordSearch } = useQuotaGate();
  const { addRecentSearch } = useRecentSearchActions();
  const isRecorded = useRef(false);

  const recordOnce = useEffectEvent(() => {
    if (isRecorded.current) return;
    isRecorded.current = true;
    recordSearch();
    addRecentSearch({ term, lang, accent: accent ?? "all" });
  });

  useEffect(() => {
    if (isChargeable) recordOnce();
  }, [isChargeable]);
}
