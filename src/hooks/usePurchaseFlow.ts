import { useRef, useState } from "react";

import type { BillingPlan, BillingStatus } from "@/services/billing";
import { useServices } from "@/services/ServicesContext";
import { useAppStores } from "@/storage/appStores";

export type PurchaseNotice = "unlocked" | "pending" | "cancelled" | "failed" | "nothingToRestore";

type BillingRequest = "purchase" | "restore";

type PurchaseFlow = {
  activeRequest: BillingRequest | null;
  purchase: (plan: BillingPlan) => void;
  restore: () => void;
};

/** Runs one purchase or restore at a time, and reports how it ended. */
export function usePurchaseFlow(onNotice: (notice: PurchaseNotice) => void): PurchaseFlow {
  const { billing } = useServices();
  const { applyStatus } = useAppStores().entitlement.getState();
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(null);
  // State alone would let a second tap through before the next render.
  const isRequestActiveRef = useRef(false);

  async function runRequest(request: BillingRequest, send: () => Promise<PurchaseNotice>) {
    if (isRequestActiveRef.current) {
      return;
    }
    isRequestActiveRef.current = true;
    setActiveRequest(request);
    const notice = await send().catch((): PurchaseNotice => "failed");
    isRequestActiveRef.current = false;
    setActiveRequest(null);
    onNotice(notice);
  }

  function recordStatus(status: BillingStatus, noticeWhenFree: PurchaseNotice): PurchaseNotice {
    applyStatus(status);
    return status.isPro ? "unlocked" : noticeWhenFree;
  }

  return {
    activeRequest,
    purchase: (plan) =>
      void runRequest("purchase", async () => {
        const result = await billing.purchase(plan);
        return result.outcome === "purchased"
          ? recordStatus(result.status, "pending")
          : result.outcome;
      }),
    restore: () =>
      void runRequest("restore", async () =>
        recordStatus(await billing.restore(), "nothingToRestore"),
      ),
  };
}
