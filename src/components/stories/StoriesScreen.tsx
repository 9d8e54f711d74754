import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TabScreen } from "@/components/home/TabScreen";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { OfflineState } from "@/components/ui/OfflineState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton, SkeletonList } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { useStoriesQuery } from "@/data/storyQueries";
import { type Level, LEVELS } from "@/domain/stories";
import { useSetting } from "@/hooks/useSettings";
import { useStoryProgress } from "@/hooks/useStoryProgress";
import { useAppNavigation } from "@/navigation/routes";
import { CORNER_RADIUS, SCREEN_GUTTER } from "@/theme/metrics";

import { StoryList } from "./StoryList";

export function StoriesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lang = useSetting("targetLang");
  const [levelFilter, setLevelFilter] = useState<Level | "all">("all");
  const { data: allStories, isError, isFetching, refetch } = useStoriesQuery(lang);
  const progressById = useStoryProgress();
  const stories = allStories?.filter(({ level }) => levelFilter === "all" || level === levelFilter);

  function renderContent() {
    if (!stories && isError) {
      return (
        <ScrollBody>
          <OfflineState onRetry={refetch} isRetrying={isFetching} />
        </ScrollBody>
      );
    }
    if (!stories || !progressById) {
      return (
        <ScrollBody scrollEnabled={false}>
          <Skeleton height={250} radius={CORNER_RADIUS} />
          <SkeletonList rowCount={3} rowHeight={96} />
        </ScrollBody>
      );
    }
    if (stories.length > 0) {
      return (
        <StoryList key={`${lang}:${levelFilter}`} stories={stories} progressById={progressById} />
      );
    }
    return allStories?.length ? (
      <ScrollBody>
        <StateView icon="film-outline" title={t("stories.emptyLevel", { level: levelFilter })}>
          <Button label={t("stories.showAllLevels")} onPress={() => setLevelFilter("all")} />
        </StateView>
      </ScrollBody>
    ) : (
      <ScrollBody>
        <StateView
          icon="film-outline"
          title={t("stories.empty")}
          message={t("stories.emptyMessage")}
        >
          <Button
            label={t("stories.searchInstead")}
            onPress={() => navigation.navigate("Home", { screen: "Search" })}
          />
        </StateView>
      </ScrollBody>
    );
  }

  return (
    <TabScreen title={t("common.tabs.stories")}>
      <View style={styles.filter}>
        <ChipGroup
          label={t("stories.level")}
          options={[
            { value: "all", label: t("stories.allLevels") },
            ...LEVELS.map((level) => ({ value: level, label: level })),
          ]}
          value={levelFilter}
          onChange={setLevelFilter}
        />
      </View>
      {renderContent()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: 6 },
});
