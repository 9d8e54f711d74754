import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { use } from "react";

import { createSearchOptions, type SearchRequest } from "@/data/clipQueries";
import { useApiClient } from "@/data/useApiClient";
import { useAppNavigation } from "@/navigation/routes";

import { useQuotaGate } from "./useQuotaGate";

/**
 * Returns a function that opens Clip Player for a metered search, through Paywall if the quota is
 * used up. Clip Player counts the search once it has results.
 */
export function useSubmitSearch(): (request: SearchRequest, onOpen?: () => void) => void {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const rootNavigation = use(NavigationContainerRefContext);
  const { requireSearch } = useQuotaGate();

  function isAlreadyOpen({ term, lang, accent }: SearchRequest): boolean {
    const route = rootNavigation?.getCurrentRoute();
    const shown = route?.name === "ClipPlayer" ? (route.params as SearchRequest) : undefined;
    return shown?.term === term && shown.lang === lang && shown.accent === accent;
  }

  function openClipPlayer(request: SearchRequest): void {
    const options = createSearchOptions(api, request);
    queryClient.removeQueries({ queryKey: options.queryKey, type: "inactive" });
    // The request is in flight while the screen mounts.
    void queryClient.prefetchInfiniteQuery(options);
    navigation.dispatch(StackActions.push("ClipPlayer", { ...request, isMetered: true }));
  }

  return (request, onOpen) => {
    // The second tap of a double tap arrives after the first has opened the screen.
    if (isAlreadyOpen(request)) return;
    requireSearch(() => {
      openClipPlayer(request);
      onOpen?.();
    });
  };
}
