import { useTranslation } from "react-i18next";

import type { TargetLanguage } from "@/domain/languages";
import { useServices } from "@/services/ServicesContext";
import {
  addBookmark,
  type Bookmark,
  findBookmark,
  removeBookmark,
} from "@/storage/bookmarkRepository";
import { createId } from "@/storage/createId";
import { playSelectionHaptic } from "@/utils/haptics";

import { useLocalQuery, useLocalWrite } from "./useLocalData";
import { useShowToast } from "./useToast";

export const BOOKMARKS_QUERY_KEY = ["bookmarks"];

type BookmarkToggle = { isBookmarked: boolean; toggleBookmark: () => void };

export function useBookmarkToggle(
  word: string,
  lang: TargetLanguage,
  ipa: string | null,
): BookmarkToggle {
  const { clock } = useServices();
  const write = useLocalWrite(BOOKMARKS_QUERY_KEY);
  const { data: bookmark } = useLocalQuery(
    [...BOOKMARKS_QUERY_KEY, "word", lang, word],
    (database) => findBookmark(database, word, lang),
  );

  function toggleBookmark() {
    playSelectionHaptic();
    void write((database) =>
      bookmark
        ? removeBookmark(database, bookmark.id)
        : addBookmark(database, { id: createId(), word, lang, ipa, createdAtMs: clock.getNowMs() }),
    );
  }

  return { isBookmarked: Boolean(bookmark), toggleBookmark };
}

/** Returns a function that removes a bookmark and offers Undo. */
export function useRemoveBookmark(): (bookmark: Bookmark) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const write = useLocalWrite(BOOKMARKS_QUERY_KEY);

  return async (bookmark) => {
    if (await write((database) => removeBookmark(database, bookmark.id))) {
      showToast({
        message: t("saved.removed", { term: bookmark.word }),
        action: {
          label: t("common.undo"),
          onPress: () => void write((database) => addBookmark(database, bookmark)),
        },
      });
    }
  };
}
