import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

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
      {/* TalkBack ignores aria-modal, so the screens are hidden from it explicitly. */}
      <View
        collapsable={false}
        importantForAccessibility={openSheet ? "no-hide-descendants" : "auto"}
        style={styles.screens}
      >
        {children}
      </View>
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

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
