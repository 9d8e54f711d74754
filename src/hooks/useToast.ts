import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { type Toast, useAppStores } from "@/storage/appStores";

export function useShowToast(): (toast: Toast) => void {
  const store = useAppStores().toast;
  return (toast) => store.setState({ toast });
}

/** Returns the handler for a write to local storage that failed. */
export function useReportSaveFailure(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return () => showToast({ message: t("common.saveFailed") });
}

export function useCurrentToast(): { toast: Toast | null; hideToast: () => void } {
  const store = useAppStores().toast;
  const toast = useStore(store, (state) => state.toast);
  return { toast, hideToast: () => store.setState({ toast: null }) };
}
