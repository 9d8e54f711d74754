import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { grantsPro } from "@/domain/entitlement";
import { useServices } from "@/services/ServicesContext";
import { useAppStores } from "@/storage/appStores";

import { useTimeDependentValue } from "./useClock";

export function useEntitlement(): { isPro: boolean; isTrial: boolean } {
  const { clock } = useServices();
  const lastCheck = useStore(useAppStores().entitlement, (state) => state.lastCheck);
  const isPro = useTimeDependentValue(() => grantsPro(lastCheck, clock.getNowMs()));
  return { isPro, isTrial: isPro && lastCheck?.isTrial === true };
}

/** Checks the subscription at launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const { refresh } = useAppStores().entitlement.getState();

  useEffect(() => {
    void refresh();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        void refresh();
      }
    });
    return () => subscription.remove();
  }, [refresh]);
}
