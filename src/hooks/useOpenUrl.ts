import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useShowToast } from "./useToast";

/** Returns a function that opens a web page in the browser, and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: t("settings.credits.linkFailed") }));
  };
}
