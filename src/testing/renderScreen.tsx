import { createNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { notifyManager, type QueryClient } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AppProviders } from "@/components/app/AppProviders";
import { PaywallScreen } from "@/components/paywall/PaywallScreen";
import { createQueryClient } from "@/data/queryClient";
import { AppNavigationContainer } from "@/navigation/AppNavigationContainer";
import type { Services } from "@/services/services";
import { type AppStores, loadAppStores } from "@/storage/appStores";
import type { Settings } from "@/storage/settingsRepository";

import { createTestServices, PRO_STATUS } from "./testServices";

type Options = {
  params?: object;
  services?: Partial<Services>;
  settings?: Partial<Settings>;
  isPro?: boolean;
  /** Seeds the database, the stores or the query cache before the first render. */
  prepare?: (stores: AppStores, queryClient: QueryClient) => unknown;
};

// Query results arrive on a timer. Outside `act`, their render can outlast the test's wait.
notifyManager.setNotifyFunction((notify) => act(notify));

const Stack = createNativeStackNavigator<any>();

/**
 * Renders one screen inside the app's providers, on a real SQLite database. Paywall is the only
 * other screen; `navigations` records each attempt to open any other.
 */
export async function renderScreen(ScreenComponent: ComponentType<any>, options: Options = {}) {
  const services = createTestServices(options.services);
  const stores = await loadAppStores(services);
  stores.settings.setState({ uiLang: "en", isFirstRunDone: true, ...options.settings });
  if (options.isPro) {
    stores.entitlement.getState().applyStatus(PRO_STATUS);
  }
  const queryClient = createQueryClient();
  // A finite gcTime leaves a timer that keeps Jest running.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.setMutationDefaults([], { gcTime: Infinity });
  await options.prepare?.(stores, queryClient);

  const navigationRef = createNavigationContainerRef<any>();
  const navigations: { name: string; params?: object }[] = [];

  render(
    <GestureHandlerRootView>
      <AppProviders services={services} stores={stores} queryClient={queryClient}>
        <AppNavigationContainer
          ref={navigationRef}
          onUnhandledAction={({ payload }: any) => {
            navigations.push({ name: payload?.name, params: payload?.params });
          }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="UnderTest"
              component={ScreenComponent}
              initialParams={options.params}
            />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Navigator>
        </AppNavigationContainer>
      </AppProviders>
    </GestureHandlerRootView>,
  );
  await act(async () => undefined);

  return {
    services,
    stores,
    queryClient,
    navigations,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}
