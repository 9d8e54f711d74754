import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppContent } from "@/components/app/AppContent";
import { AppearanceProvider } from "@/components/app/AppearanceProvider";
import { AppProviders } from "@/components/app/AppProviders";
import { StorageErrorScreen } from "@/components/app/StorageErrorScreen";
import { createQueryClient } from "@/data/queryClient";
import { useStoreLoading } from "@/hooks/useStoreLoading";
import type { InterfaceLanguage } from "@/i18n/interfaceLanguages";
import type { Services } from "@/services/services";
import { DEFAULT_SETTINGS } from "@/storage/settingsRepository";
import { FONT_ASSETS } from "@/theme/typography";

type Props = {
  services: Services;
  onLanguageChange?: (language: InterfaceLanguage) => void;
};

void SplashScreen.preventAutoHideAsync();

export function App({ services, onLanguageChange }: Props) {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const storeLoading = useStoreLoading(services);
  const isStarted = storeLoading.status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isStarted) {
      SplashScreen.hide();
    }
  }, [isStarted]);

  if (!isStarted) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {storeLoading.status === "ready" ? (
          <AppProviders
            services={services}
            stores={storeLoading.stores}
            queryClient={queryClient}
            onLanguageChange={onLanguageChange}
          >
            <AppContent />
          </AppProviders>
        ) : (
          <AppearanceProvider settings={DEFAULT_SETTINGS} onLanguageChange={onLanguageChange}>
            <StorageErrorScreen onRetry={storeLoading.retry} />
          </AppearanceProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
