import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { subscribeToCatalog } from "@/services/catalogSocket";
import { useServices } from "@/services/ServicesContext";

import { isLocalQueryKey } from "./useLocalData";

/** Refetches API queries when the catalog changes. One opts out with `staleTime: "static"`. */
export function useCatalogUpdates(): void {
  const { apiUrl, openSocket } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToCatalog(apiUrl, openSocket, () => {
        // Cancelling requests in flight would starve a slow connection during a long import.
        void queryClient.invalidateQueries(
          { predicate: ({ queryKey }) => !isLocalQueryKey(queryKey) },
          { cancelRefetch: false },
        );
      }),
    [apiUrl, openSocket, queryClient],
  );
}
