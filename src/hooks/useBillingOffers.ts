import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { BillingOffer } from "@/services/billing";
import { useServices } from "@/services/ServicesContext";

export function useBillingOffers(): UseQueryResult<BillingOffer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["billingOffers"],
    queryFn: () => billing.getOffers(),
    // Prices and trial eligibility are the store's to change.
    staleTime: 0,
  });
}
