import { useEffect } from "react";

import { useServices } from "@/services/ServicesContext";

/** Deletes, at launch, the recording that remains if the app was killed during a comparison. */
export function useRecordingCleanup(): void {
  const { recorder } = useServices();
  useEffect(() => void recorder.deleteRecordings().catch(console.warn), [recorder]);
}
