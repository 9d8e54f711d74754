import { useQueryClient } from "@tanstack/react-query";

import { DEFAULT_DRILL_OPTIONS, drillOptionsSchema } from "@/domain/drill";
import type { DrillOptions } from "@/domain/queuePlan";
import { createLocalQueryKey, useLocalQuery } from "@/hooks/useLocalData";
import { useReportSaveFailure } from "@/hooks/useToast";
import { useServices } from "@/services/ServicesContext";
import { readJsonValue, writeJsonValue } from "@/storage/jsonValues";

const STORAGE_KEY = "drillOptions";

/** The options of the latest drill, which every list shares and a restart keeps. */
export function useDrillOptions(): [DrillOptions, (changes: Partial<DrillOptions>) => void] {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const reportSaveFailure = useReportSaveFailure();
  const { data } = useLocalQuery([STORAGE_KEY], () =>
    readJsonValue(keyValueStore, STORAGE_KEY, drillOptionsSchema),
  );
  const options = data ?? DEFAULT_DRILL_OPTIONS;

  function updateOptions(changes: Partial<DrillOptions>) {
    const updatedOptions = { ...options, ...changes };
    queryClient.setQueryData(createLocalQueryKey([STORAGE_KEY]), updatedOptions);
    writeJsonValue(keyValueStore, STORAGE_KEY, updatedOptions).catch(reportSaveFailure);
  }

  return [options, updateOptions];
}
