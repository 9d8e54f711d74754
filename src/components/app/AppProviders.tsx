import { type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { OpenSheetCountProvider } from "@/components/ui/openSheets";
import type { InterfaceLanguage } from "@/i18n/interfaceLanguages";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/ServicesContext";
import { type AppStores, AppStoresContext } from "@/storage/appStores";

import { AppearanceProvider } from "./AppearanceProvider";

type Props = {
  services: Services;
  stores: AppStores;
  queryClient: QueryClient;
  onLanguageChange?: (language: InterfaceLanguage) => void;
  children: ReactNode;
};

export function AppProviders({ services, stores, queryClient, onLanguageChange, children }: Props) {
  const settings = useStore(stores.settings);

  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          <AppearanceProvider settings={settings} onLanguageChange={onLanguageChange}>
            <OpenSheetCountProvider>{children}</OpenSheetCountProvider>
          </AppearanceProvider>
        </QueryClientProvider>
      </AppStoresContext>
    </ServicesContext>
  );
}
