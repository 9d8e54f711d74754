import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { StorySummary } from "@/data/generated";
import type { StoryProgress } from "@/domain/stories";
import { useIsLargeText } from "@/theme/useFontScale";

import { describeStory, formatReadingEase, formatTempo } from "./describeStory";
import { LevelBadge } from "./LevelBadge";
import { StoryStatus } from "./StoryStatus";
import { StoryThumbnail } from "./StoryThumbnail";

export type StoryCardProps = {
  story: StorySummary;
  progress: StoryProgress | undefined;
  isLocked: boolean;
  onPress: () => void;
};

export function StoryCard({ story, progress, isLocked, onPress }: StoryCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const status = (
    <StoryStatus quizScore={progress?.quizScore} isLocked={isLocked} isRow={isLargeText} />
  );

  return (
    <Touchable aria-label={describeStory(t, story, progress, isLocked)} onPress={onPress}>
      <Card style={styles.card}>
        <StoryThumbnail url={story.thumbnailUrl} style={styles.thumbnail}>
          <LevelBadge level={story.level} />
        </StoryThumbnail>
        <View style={styles.texts}>
          <Text isTargetLanguage variant="bodyStrong" numberOfLines={isLargeText ? undefined : 2}>
            {story.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTempo(t, story)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatReadingEase(t, story)}
          </Text>
          {isLargeText && status}
        </View>
        {!isLargeText && status}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 10, padding: 8, paddingEnd: 14 },
  thumbnail: {
    width: "29%",
    maxWidth: 140,
    minHeight: 80,
    maxHeight: 120,
    alignSelf: "stretch",
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: 4,
    borderRadius: 11,
  },
  texts: { flex: 1, alignItems: "flex-start" },
});
