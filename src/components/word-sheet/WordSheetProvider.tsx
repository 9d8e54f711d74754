import { useState, type ReactNode } from "react";

import { WordSheetContext, type WordSheetRequest } from "@/hooks/useWordSheet";
import { useServices } from "@/services/ServicesContext";

import { WordSheet } from "./WordSheet";

type Props = { children: ReactNode };

type OpenSheet = { request: WordSheetRequest; resumePlayback: () => void };

export function WordSheetProvider({ children }: Props) {
  const { playback } = useServices();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  function openWordSheet(request: WordSheetRequest) {
    const resumePlayback = playback.suspend();
    // After a double tap, only the first call holds the playback that was running.
    setOpenSheet((current) => current ?? { request, resumePlayback });
  }

  function dismissWordSheet() {
    openSheet?.resumePlayback();
    setOpenSheet(null);
  }

  return (
    <WordSheetContext value={openWordSheet}>
      {children}
      {openSheet && (
        <WordSheet
          request={openSheet.request}
          onDismiss={dismissWordSheet}
          onNavigate={() => setOpenSheet(null)}
        />
      )}
    </WordSheetContext>
  );
}
