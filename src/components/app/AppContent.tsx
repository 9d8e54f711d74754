import { FirstRunScreen } from "@/components/first-run/FirstRunScreen";
import { useCatalogUpdates } from "@/hooks/useCatalogUpdates";
import { useEntitlementRefresh } from "@/hooks/useEntitlement";
import { useRecordingCleanup } from "@/hooks/useRecordingCleanup";
import { useSetting } from "@/hooks/useSettings";
import { AppNavigationContainer } from "@/navigation/AppNavigationContainer";
import { LINKING } from "@/navigation/linking";
import { RootStack } from "@/navigation/RootStack";

export function AppContent() {
  const isFirstRunDone = useSetting("isFirstRunDone");
  useEntitlementRefresh();
  useCatalogUpdates();
  useRecordingCleanup();

  return (
    <AppNavigationContainer linking={LINKING}>
      {isFirstRunDone ? <RootStack /> : <FirstRunScreen />}
    </AppNavigationContainer>
  );
}
