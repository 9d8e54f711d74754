import { useEffect, useEffectEvent } from "react";

import { usePronunciation } from "@/data/pronunciationQueries";
import { BOOKMARKS_QUERY_KEY } from "@/hooks/useBookmarks";
import { useLocalWrite } from "@/hooks/useLocalData";
import { useDefaultAccent } from "@/hooks/useSettings";
import { type Bookmark, setBookmarkIpa } from "@/storage/bookmarkRepository";

type Props = { bookmark: Bookmark };

/** Fetches and stores the IPA of a word that was bookmarked offline. Draws nothing. */
export function IpaBackfill({ bookmark: { id, word, lang } }: Props) {
  const accent = useDefaultAccent(lang);
  const ipa = usePronunciation({ word, lang, accent }).data?.ipa;
  const write = useLocalWrite(BOOKMARKS_QUERY_KEY);

  const storeIpa = useEffectEvent((bookmarkId: string, fetchedIpa: string) => {
    void write((database) => setBookmarkIpa(database, bookmarkId, fetchedIpa));
  });

  useEffect(() => {
    if (ipa !== undefined) {
      storeIpa(id, ipa);
    }
  }, [id, ipa]);

  return null;
}
