import { FirstRunScreen } from "@/components/first-run/FirstRunScreen";
import { SheetUnderlay } from "@/components/ui/openSheets";
import { useCatalogUpdates } from "@/hooks/useCatalogUpdates";
import { useEntitlementRefresh } from "@/hooks/useEntitlement";
import { useRecordingCleanup } from "@/hooks/useRecordingCleanup";
import { useSetting } from "@/hooks/useSettings";
import { AppNavigationContainer } from "@/navigation/AppNavigationContainer";
import { RootStack } from "@/navigation/RootStack";

import { useDeferredLinking } from "./useDeferredLinking";
import { useSystemAppearance } from "./useSystemAppearance";

export function AppContent() {
  const isFirstRunDone = useSetting("isFirstRunDone");
  const linking = useDeferredLinking(isFirstRunDone);
  useSystemAppearance();
  useEntitlementRefresh();
  useCatalogUpdates();
  useRecordingCleanup();

  return (
    // A container reads the initial URL only when it mounts.
    <AppNavigationContainer key={String(isFirstRunDone)} linking={linking}>
      <SheetUnderlay>{isFirstRunDone ? <RootStack /> : <FirstRunScreen />}</SheetUnderlay>
    </AppNavigationContainer>
  );
}
