import { useTranslation } from "react-i18next";

import {
  decidePlaylistCreation,
  decideProTool,
  decideSearch,
  decideStory,
  type PaywallReason,
  PRO_DAILY_SEARCH_LIMIT,
  type ProTool,
  type QuotaDecision,
} from "@/domain/quota";
import { useAppNavigation } from "@/navigation/routes";
import { useAppStores } from "@/storage/appStores";

import { useReportSaveFailure, useShowToast } from "./useToast";

type Action = () => void;

/** Each `require` function runs its action now, or opens Paywall and runs it after a purchase. */
type QuotaGate = {
  requireSearch: (action: Action) => void;
  requireStory: (storyId: string, action: Action) => void;
  requirePlaylistSlot: (playlistCount: number, action: Action) => void;
  requireProTool: (tool: ProTool, action: Action) => void;
  openPaywall: (reason: PaywallReason) => void;
  /** Call once the search has returned results. */
  recordSearch: () => void;
  /** Call once the story has loaded. */
  recordStoryOpened: (storyId: string) => void;
};

export function useQuotaGate(): QuotaGate {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const reportSaveFailure = useReportSaveFailure();
  const { entitlement, paywall, usage } = useAppStores();
  const { hasPro } = entitlement.getState();
  const { getTodayUsage, recordSearch, recordStoryOpened } = usage.getState();

  function openPaywall(reason: PaywallReason, blockedAction: Action | null = null) {
    paywall.setState({ blockedAction });
    navigation.navigate("Paywall", { reason });
  }

  function applyDecision(decision: QuotaDecision, action: Action) {
    switch (decision.outcome) {
      case "allowed":
        return action();
      case "paywall":
        return openPaywall(decision.reason, action);
      case "exhausted":
        return showToast({
          message: t("paywall.proLimitReached", { limit: PRO_DAILY_SEARCH_LIMIT }),
        });
    }
  }

  return {
    requireSearch: (action) => applyDecision(decideSearch(hasPro(), getTodayUsage()), action),
    requireStory: (storyId, action) =>
      applyDecision(decideStory(hasPro(), getTodayUsage(), storyId), action),
    requirePlaylistSlot: (playlistCount, action) =>
      applyDecision(decidePlaylistCreation(hasPro(), playlistCount), action),
    requireProTool: (tool, action) => applyDecision(decideProTool(hasPro(), tool), action),
    openPaywall,
    recordSearch: () => void recordSearch().catch(reportSaveFailure),
    recordStoryOpened: (storyId) => void recordStoryOpened(storyId).catch(reportSaveFailure),
  };
}
