import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MediaBadge } from "@/components/playback/MediaBadge";
import { Card } from "@/components/ui/Card";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { usePrefetchStory } from "@/data/storyQueries";

import { describeStory } from "./describeStory";
import { LevelBadge } from "./LevelBadge";
import type { StoryCardProps } from "./StoryCard";
import { StoryStatus } from "./StoryStatus";
import { StoryThumbnail } from "./StoryThumbnail";

export function FeaturedStoryCard({ story, progress, isLocked, onPress }: StoryCardProps) {
  const { t } = useTranslation();
  const heading = t(isLocked ? "stories.upNext" : "stories.today");
  usePrefetchStory(story.id);

  return (
    <Touchable
      aria-label={`${heading}: ${describeStory(t, story, progress, isLocked)}`}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <StoryThumbnail url={story.thumbnailUrl} style={styles.thumbnail}>
          {story.isSynthetic ? <MediaBadge label={t("common.synthetic")} /> : <View />}
          <MediaBadge label={formatDuration(story.durationMs)} icon="play" />
        </StoryThumbnail>
        <View style={styles.body}>
          <View style={styles.row}>
            <View style={styles.texts}>
              <Text variant="eyebrow" color="primary">
                {heading}
              </Text>
              <Text isTargetLanguage variant="heading" weight="800" numberOfLines={2}>
                {story.title}
              </Text>
            </View>
            <StoryStatus quizScore={progress?.quizScore} isLocked={isLocked} />
            <LevelBadge level={story.level} />
          </View>
          {progress && progress.positionMs > 0 && !progress.quizScore && (
            <LeftToRight>
              <ProgressBar
                fraction={progress.positionMs / story.durationMs}
                label={t("player.timeline")}
              />
            </LeftToRight>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: 2 },
  thumbnail: {
    width: "100%",
    aspectRatio: 2,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    padding: 10,
  },
  body: { gap: 10, paddingHorizontal: 16, paddingVertical: 13 },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1, alignItems: "flex-start" },
});
