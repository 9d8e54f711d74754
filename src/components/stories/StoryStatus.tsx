import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { QuizScore } from "@/domain/quiz";

type Props = { quizScore?: QuizScore | null; isLocked: boolean; isRow?: boolean };

/** The quiz score of a story that is done, and the lock of one that needs Pro today. */
export function StoryStatus({ quizScore, isLocked, isRow = false }: Props) {
  const { t } = useTranslation();

  return (
    <View style={isRow ? styles.row : styles.column}>
      {quizScore && (
        <View style={styles.score}>
          <Icon isInline name="checkmark-circle" size={20} color="success" />
          <Text variant="label" color="success">
            {t("quiz.score", quizScore)}
          </Text>
        </View>
      )}
      {isLocked && <Icon isInline name="lock-closed" size={17} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  column: { alignItems: "flex-end", gap: 6 },
  score: { flexDirection: "row", alignItems: "center", gap: 3 },
});
