import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useEntitlement } from "@/hooks/useEntitlement";
import { useShowToast } from "@/hooks/useToast";
import { useAppNavigation } from "@/navigation/routes";
import { useAppStores } from "@/storage/appStores";

/** Closes Paywall and runs the blocked action once Pro is active, however it became so. */
export function useContinueWhenPro(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { paywall } = useAppStores();
  const { isPro } = useEntitlement();
  const isFocused = useIsFocused();

  const continueBlockedAction = useEffectEvent(() => {
    const { blockedAction } = paywall.getState();
    paywall.setState({ blockedAction: null });
    navigation.goBack();
    showToast({ message: t("paywall.notices.unlocked") });
    blockedAction?.();
  });

  useEffect(() => {
    if (isPro && isFocused) {
      continueBlockedAction();
    }
  }, [isPro, isFocused]);
}
