import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "@/components/ui/SectionHeader";
import type { StorySummary } from "@/data/generated";
import { chooseFeaturedStory, type ProgressByStoryId } from "@/domain/stories";
import { useQuota } from "@/hooks/useQuota";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { useAppNavigation } from "@/navigation/routes";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { FeaturedStoryCard } from "./FeaturedStoryCard";
import { StoryCard, type StoryCardProps } from "./StoryCard";

type Props = {
  /** Sorted by level. */
  stories: StorySummary[];
  progressById: ProgressByStoryId;
};

export function StoryList({ stories, progressById }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isStoryLocked } = useQuota();
  const { requireStory } = useQuotaGate();
  const featuredStory = chooseFeaturedStory(stories, progressById, isStoryLocked);

  function getCardProps(story: StorySummary): StoryCardProps {
    const storyId = story.id;
    return {
      story,
      progress: progressById.get(storyId),
      isLocked: isStoryLocked(storyId),
      onPress: () => requireStory(storyId, () => navigation.navigate("Story", { storyId })),
    };
  }

  return (
    <FlashList
      data={stories.map(getCardProps)}
      keyExtractor={({ story }) => story.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={featuredStory && <FeaturedStoryCard {...getCardProps(featuredStory)} />}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {item.story.level !== stories[index - 1]?.level && (
            <SectionHeader title={t(`stories.levels.${item.story.level}`)} />
          )}
          <StoryCard {...item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 24 },
  item: { paddingTop: 8 },
});
