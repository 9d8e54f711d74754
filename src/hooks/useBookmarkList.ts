import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";

import type { TargetLanguage } from "@/domain/languages";
import { type Bookmark, countBookmarks, listBookmarks } from "@/storage/bookmarkRepository";

import { BOOKMARKS_QUERY_KEY } from "./useBookmarks";
import { useLocalQuery } from "./useLocalData";

const FIRST_PAGE_SIZE = 60;

type BookmarkList = {
  /** The newest bookmarks; `undefined` while loading or after a failed read. */
  bookmarks: Bookmark[] | undefined;
  totalCount: number;
  isError: boolean;
  retry: () => void;
  loadMore: () => void;
};

export function useBookmarkList(lang: TargetLanguage): BookmarkList {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const { data, isError, refetch } = useLocalQuery(
    [...BOOKMARKS_QUERY_KEY, "list", lang, limit],
    async (database) => ({
      bookmarks: await listBookmarks(database, lang, limit),
      totalCount: await countBookmarks(database, lang),
    }),
    { placeholderData: keepPreviousData },
  );

  return {
    bookmarks: data?.bookmarks,
    totalCount: data?.totalCount ?? 0,
    isError,
    retry: () => void refetch(),
    // Doubling keeps the rows read, over a scroll to the end, linear in the list's length.
    loadMore: () => {
      if (data && data.totalCount > limit) {
        setLimit(data.bookmarks.length * 2);
      }
    },
  };
}
