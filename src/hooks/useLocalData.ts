import {
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAppStores } from "@/storage/appStores";
import type { Database } from "@/storage/database";

import { useReportSaveFailure } from "./useToast";

const LOCAL_KEY_PREFIX = "local";

export function createLocalQueryKey(key: QueryKey): QueryKey {
  return [LOCAL_KEY_PREFIX, ...key];
}

export function isLocalQueryKey(key: QueryKey): boolean {
  return key[0] === LOCAL_KEY_PREFIX;
}

/** Reads the local database; the result stays current through `useLocalWrite`. */
export function useLocalQuery<Data>(
  key: QueryKey,
  read: (database: Database) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, "placeholderData">,
): UseQueryResult<Data> {
  const { database } = useAppStores();
  return useQuery({
    queryKey: createLocalQueryKey(key),
    queryFn: () => read(database),
    staleTime: Infinity,
    ...options,
  });
}

/**
 * Returns a function that runs a write, refreshes the local queries whose key starts with
 * `keyPrefix`, and resolves to whether the write succeeded. A failure is shown to the user.
 */
export function useLocalWrite(
  keyPrefix: QueryKey,
): (write: (database: Database) => Promise<void>) => Promise<boolean> {
  const { database } = useAppStores();
  const queryClient = useQueryClient();
  const reportSaveFailure = useReportSaveFailure();

  return async (write) => {
    const isSaved = await write(database).then(
      () => true,
      () => false,
    );
    if (!isSaved) {
      reportSaveFailure();
    }
    await queryClient.invalidateQueries({ queryKey: createLocalQueryKey(keyPrefix) });
    return isSaved;
  };
}
