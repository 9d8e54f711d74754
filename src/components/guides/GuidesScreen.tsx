import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TabScreen } from "@/components/home/TabScreen";
import { Button } from "@/components/ui/Button";
import { OfflineState } from "@/components/ui/OfflineState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { useGuides } from "@/data/guideQueries";
import { useSetting } from "@/hooks/useSettings";
import { useAppNavigation } from "@/navigation/routes";
import { CORNER_RADIUS } from "@/theme/metrics";

import { GuideTile, TILE_HEIGHT, useTileCellStyle } from "./GuideTile";

const SKELETON_TILE_COUNT = 6;

function TileSkeletons() {
  const { t } = useTranslation();
  const cellStyle = useTileCellStyle();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} height={TILE_HEIGHT} radius={CORNER_RADIUS} style={cellStyle} />
      ))}
    </View>
  );
}

function GuideTiles() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: guides, isError, isFetching, refetch } = useGuides(useSetting("targetLang"));

  if (!guides && isError) {
    return (
      <ScrollBody>
        <OfflineState onRetry={() => void refetch()} isRetrying={isFetching} />
      </ScrollBody>
    );
  }
  if (guides?.length === 0) {
    return (
      <ScrollBody>
        <StateView
          icon="compass-outline"
          title={t("guides.emptyTitle")}
          message={t("guides.emptyMessage")}
        >
          <Button
            icon="search"
            label={t("guides.searchWord")}
            onPress={() => navigation.navigate("Home", { screen: "Search" })}
          />
        </StateView>
      </ScrollBody>
    );
  }
  return (
    <ScrollBody scrollEnabled={guides !== undefined}>
      {guides ? (
        <View style={styles.grid}>
          {guides.map((guide) => (
            <GuideTile key={guide.id} guide={guide} />
          ))}
        </View>
      ) : (
        <TileSkeletons />
      )}
    </ScrollBody>
  );
}

export function GuidesScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("common.tabs.guides")}>
      <GuideTiles />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
});
