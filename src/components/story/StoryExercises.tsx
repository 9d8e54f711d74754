import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import type { Story } from "@/data/generated";
import type { StoryProgress } from "@/domain/stories";
import { useAppNavigation } from "@/navigation/routes";
import { SCREEN_GUTTER } from "@/theme/metrics";

type Props = { story: Story; progress: StoryProgress | undefined };

/** Links to the quiz and the key words, each with its saved result. */
export function StoryExercises({ story, progress }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storyId = story.id;
  const wordCount = story.vocabulary.length;

  return (
    <View style={styles.container}>
      <ListGroup>
        <ListRow
          icon="help-circle-outline"
          title={t("stories.takeQuiz")}
          subtitle={progress?.quizScore ? t("quiz.scoreLabel", progress.quizScore) : undefined}
          onPress={() => navigation.navigate("StoryQuiz", { storyId })}
        />
        {wordCount > 0 && (
          <ListRow
            icon="albums-outline"
            title={t("quiz.practiseWords")}
            subtitle={
              progress?.knownWordCount
                ? t("flashcards.result", { known: progress.knownWordCount, total: wordCount })
                : t("common.wordCount", { count: wordCount })
            }
            onPress={() => navigation.navigate("StoryVocab", { storyId })}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 16 },
});
