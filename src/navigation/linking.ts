import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";

import type { RootStackParamList } from "./routes";

const SEARCH_PATH_PATTERN = /^\/?search\/?(\?|$)/;

/** `earshot://search?q=word` is the only deep link. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ["earshot://"],
  config: { screens: { Home: { screens: { Search: "search" } } } },
  getStateFromPath: (path, config) =>
    SEARCH_PATH_PATTERN.test(path) ? getStateFromPath(path, config) : undefined,
  // Only incoming links are supported: no screen has an address of its own.
  getPathFromState: () => "/",
};
