import { useEffect, useState } from "react";

import type { Services } from "@/services/services";
import { type AppStores, loadAppStores } from "@/storage/appStores";

type StoreLoading =
  | { status: "loading" }
  | { status: "ready"; stores: AppStores }
  | { status: "failed"; retry: () => void };

/** Opens the local database. A failure leaves the file untouched and can be retried. */
export function useStoreLoading(services: Services): StoreLoading {
  const [loading, setLoading] = useState<StoreLoading>({ status: "loading" });

  useEffect(() => {
    let isLoading = false;

    async function loadStores() {
      // Two loads at once would migrate the same database twice.
      if (isLoading) {
        return;
      }
      isLoading = true;
      setLoading(
        await loadAppStores(services).then(
          (stores): StoreLoading => ({ status: "ready", stores }),
          (): StoreLoading => ({ status: "failed", retry: () => void loadStores() }),
        ),
      );
      isLoading = false;
    }

    void loadStores();
  }, [services]);

  return loading;
}
