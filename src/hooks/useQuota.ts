import { useStore } from "zustand";

import {
  decideProTool,
  decideStory,
  EMPTY_USAGE_DAY,
  getSearchesLeft,
  type ProTool,
} from "@/domain/quota";
import { useAppStores } from "@/storage/appStores";

import { useToday } from "./useClock";
import { useEntitlement } from "./useEntitlement";

type Quota = {
  searchesLeft: number;
  isStoryLocked: (storyId: string) => boolean;
  isToolLocked: (tool: ProTool) => boolean;
};

/** The limits, for display. Actions go through `useQuotaGate`. */
export function useQuota(): Quota {
  const { isPro } = useEntitlement();
  const today = useToday();
  const usage = useStore(
    useAppStores().usage,
    (state) => state.usageByDate[today] ?? EMPTY_USAGE_DAY,
  );

  return {
    searchesLeft: getSearchesLeft(isPro, usage),
    isStoryLocked: (storyId) => decideStory(isPro, usage, storyId).outcome !== "allowed",
    isToolLocked: (tool) => decideProTool(isPro, tool).outcome !== "allowed",
  };
}
