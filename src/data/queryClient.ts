import { QueryClient } from "@tanstack/react-query";

/** The catalog changes only on an import, which the catalog socket announces. */
const STALE_TIME_MS = 5 * 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: false,
        // An offline query must fail and show Retry; the default mode pauses it indefinitely.
        networkMode: "always",
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}
