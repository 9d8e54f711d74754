const ENTITLEMENT_CACHE_LIFETIME_MS = 72 * 60 * 60 * 1000;

/** The subscription service's last answer. */
export type EntitlementCheck = { isPro: boolean; isTrial: boolean; checkedAtMs: number };

/** A check time in the future counts as expired, so setting the clock back extends nothing. */
export function grantsPro(check: EntitlementCheck | null, nowMs: number): boolean {
  if (!check?.isPro) {
    return false;
  }
  const ageMs = nowMs - check.checkedAtMs;
  return ageMs >= 0 && ageMs <= ENTITLEMENT_CACHE_LIFETIME_MS;
}
