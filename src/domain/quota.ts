/** Every free and Pro limit. Screens and hooks ask these functions and decide nothing themselves. */

export const FREE_DAILY_SEARCH_LIMIT = 10;
export const PRO_DAILY_SEARCH_LIMIT = 1000;
const FREE_DAILY_STORY_LIMIT = 1;
const FREE_PLAYLIST_LIMIT = 1;

export type UsageDay = { searches: number; storiesOpened: string[] };

export const EMPTY_USAGE_DAY: UsageDay = { searches: 0, storiesOpened: [] };

/** The limit that opened Paywall; `upgrade` means that the user asked for it. */
export type PaywallReason = "searches" | "stories" | "playlists" | "lab" | "practice" | "upgrade";

export type ProTool = Extract<PaywallReason, "lab" | "practice">;

export type QuotaDecision =
  | { outcome: "allowed" }
  | { outcome: "paywall"; reason: PaywallReason }
  /** A subscriber has nothing to buy, and waits for the reset. */
  | { outcome: "exhausted" };

function allowOrShowPaywall(isAllowed: boolean, reason: PaywallReason): QuotaDecision {
  return isAllowed ? { outcome: "allowed" } : { outcome: "paywall", reason };
}

export function getSearchesLeft(isPro: boolean, usage: UsageDay): number {
  const limit = isPro ? PRO_DAILY_SEARCH_LIMIT : FREE_DAILY_SEARCH_LIMIT;
  return Math.max(limit - usage.searches, 0);
}

export function decideSearch(isPro: boolean, usage: UsageDay): QuotaDecision {
  const hasSearchesLeft = getSearchesLeft(isPro, usage) > 0;
  if (isPro && !hasSearchesLeft) {
    return { outcome: "exhausted" };
  }
  return allowOrShowPaywall(hasSearchesLeft, "searches");
}

export function decideStory(isPro: boolean, usage: UsageDay, storyId: string): QuotaDecision {
  const { storiesOpened } = usage;
  return allowOrShowPaywall(
    isPro || storiesOpened.includes(storyId) || storiesOpened.length < FREE_DAILY_STORY_LIMIT,
    "stories",
  );
}

export function decidePlaylistCreation(isPro: boolean, playlistCount: number): QuotaDecision {
  return allowOrShowPaywall(isPro || playlistCount < FREE_PLAYLIST_LIMIT, "playlists");
}

export function decideProTool(isPro: boolean, tool: ProTool): QuotaDecision {
  return allowOrShowPaywall(isPro, tool);
}
