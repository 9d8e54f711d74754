import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { type QuizQuestion, type QuizResult, scoreQuiz } from "@/domain/quiz";

import { ScoreRing } from "./ScoreRing";

type Props = { title: string; questions: readonly QuizQuestion[]; answers: readonly number[] };

const GOOD_SCORE_SHARE = 0.6;

function getVerdict({ score, total }: QuizResult): "perfect" | "good" | "low" {
  if (score === total) return "perfect";
  return score / total >= GOOD_SCORE_SHARE ? "good" : "low";
}

/** The score, and each question with its correct answer. */
export function QuizSummary({ title, questions, answers }: Props) {
  const { t } = useTranslation();
  const result = scoreQuiz(questions, answers);

  return (
    <ScrollBody>
      <View style={styles.heading}>
        <ScoreRing {...result} />
        <Text isCentered role="heading" variant="title">
          {t(`quiz.verdict.${getVerdict(result)}`)}
        </Text>
        <Text isTargetLanguage isCentered color="textSecondary">
          {title}
        </Text>
      </View>
      <Card style={styles.review}>
        {questions.map(({ prompt, options, correctIndex }, index) => {
          const isCorrect = answers[index] === correctIndex;
          const answer = options[correctIndex];
          return (
            <LeftToRight
              key={index}
              accessible
              role="group"
              aria-label={t(isCorrect ? "quiz.reviewCorrect" : "quiz.reviewIncorrect", {
                prompt,
                answer,
              })}
              style={styles.row}
            >
              <Icon
                name={isCorrect ? "checkmark-circle" : "close-circle"}
                color={isCorrect ? "success" : "danger"}
              />
              <View style={styles.texts}>
                <Text isTargetLanguage variant="caption" color="textSecondary">
                  {prompt}
                </Text>
                <Text isTargetLanguage variant="label">
                  {answer}
                </Text>
              </View>
            </LeftToRight>
          );
        })}
      </Card>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: 4, marginBottom: 8 },
  review: { gap: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
});
