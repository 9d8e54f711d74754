import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import type { TabParamList } from "@/navigation/routes";

/** Calls `onQuery` once for each `earshot://search?q=` link that opens the Search tab. */
export function useLinkedQuery(onQuery: (query: string) => void): void {
  const navigation = useNavigation<NavigationProp<TabParamList, "Search">>();
  const query = useRoute<RouteProp<TabParamList, "Search">>().params?.q;
  const handleQuery = useEffectEvent(onQuery);

  useEffect(() => {
    if (!query) return;
    // Cleared, so that the same link works a second time.
    navigation.setParams({ q: undefined });
    // A link that repeats `q` yields an array.
    handleQuery(String(query));
  }, [navigation, query]);
}
