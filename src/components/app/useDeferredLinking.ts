import { useEffect, useState } from "react";
import { Linking } from "react-native";

import { LINKING } from "@/navigation/linking";

/**
 * Returns the linking options. A link that arrives while `isEnabled` is false becomes the initial
 * URL of the next navigation container.
 */
export function useDeferredLinking(isEnabled: boolean): typeof LINKING {
  const [deferredUrl, setDeferredUrl] = useState<string | null>(null);

  useEffect(() => {
    if (isEnabled) return;
    const subscription = Linking.addEventListener("url", ({ url }) => setDeferredUrl(url));
    return () => subscription.remove();
  }, [isEnabled]);

  return {
    ...LINKING,
    enabled: isEnabled,
    // The default gives up after 150 ms, which loses the link in a slow cold start.
    getInitialURL: () => deferredUrl ?? Linking.getInitialURL(),
  };
}
