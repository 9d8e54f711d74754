import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

import { createRequiredContext } from "@/utils/createRequiredContext";

type Props = { children: ReactNode };

const [OpenSheetCountContext, useOpenSheetCountStore] =
  createRequiredContext<StoreApi<number>>("OpenSheetCountContext");

export function OpenSheetCountProvider({ children }: Props) {
  const [store] = useState(() => createStore(() => 0));
  return <OpenSheetCountContext value={store}>{children}</OpenSheetCountContext>;
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  const store = useOpenSheetCountStore();

  useEffect(() => {
    store.setState((count) => count + 1);
    return () => store.setState((count) => count - 1);
  }, [store]);
}

/**
 * Hides the screens from screen readers while a sheet is open. `aria-modal` does not: Android
 * ignores it, and iOS hides only the sheet's siblings.
 */
export function SheetUnderlay({ children }: Props) {
  const isCovered = useStore(useOpenSheetCountStore(), (count) => count > 0);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.underlay}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
