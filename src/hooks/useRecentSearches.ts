import type { TargetLanguage } from "@/domain/languages";
import {
  addRecentSearch,
  clearRecentSearches,
  listRecentSearches,
  type RecentSearch,
} from "@/storage/recentSearchRepository";

import { useLocalQuery, useLocalWrite } from "./useLocalData";

const QUERY_KEY = ["recentSearches"];

/** Newest first; `undefined` while loading. */
export function useRecentSearches(lang: TargetLanguage): RecentSearch[] | undefined {
  return useLocalQuery([...QUERY_KEY, lang], (database) => listRecentSearches(database, lang)).data;
}

type RecentSearchActions = {
  addRecentSearch: (search: RecentSearch) => void;
  clearRecentSearches: (lang: TargetLanguage) => void;
};

export function useRecentSearchActions(): RecentSearchActions {
  const write = useLocalWrite(QUERY_KEY);
  return {
    addRecentSearch: (search) => void write((database) => addRecentSearch(database, search)),
    clearRecentSearches: (lang) => void write((database) => clearRecentSearches(database, lang)),
  };
}
