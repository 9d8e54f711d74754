import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { OfflineState } from "@/components/ui/OfflineState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton, SkeletonList } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { isNotFoundError } from "@/data/apiClient";
import type { Guide } from "@/data/generated";
import { useGuide } from "@/data/guideQueries";
import { useDefaultAccent, useSetting } from "@/hooks/useSettings";
import { useAppNavigation } from "@/navigation/routes";
import { CORNER_RADIUS } from "@/theme/metrics";

type Props = { guideId: string; children: (guide: Guide) => ReactNode };

/** For a guide or an entry that the server no longer has. */
export function RemovedGuideScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollBody>
        <StateView
          icon="compass-outline"
          title={t("guides.removedTitle")}
          message={t("guides.removedMessage")}
        >
          <Button
            label={t("guides.allGuides")}
            onPress={() => navigation.popTo("Home", { screen: "Guides" })}
          />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}

/** Renders `children` with the guide, or else its loading, offline or removed screen. */
export function GuideLoader({ guideId, children }: Props) {
  const query = useGuide(guideId, useDefaultAccent(useSetting("targetLang")));

  if (isNotFoundError(query.error)) return <RemovedGuideScreen />;
  if (query.data) return children(query.data);
  return (
    <Screen>
      <ScreenHeader />
      {query.isError ? (
        <ScrollBody>
          <OfflineState onRetry={() => void query.refetch()} isRetrying={query.isFetching} />
        </ScrollBody>
      ) : (
        <ScrollBody scrollEnabled={false}>
          <Skeleton height={104} radius={CORNER_RADIUS} />
          <SkeletonList rowCount={6} rowHeight={68} />
        </ScrollBody>
      )}
    </Screen>
  );
}
