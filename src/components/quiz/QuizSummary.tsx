import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import type { Question } from "@/data/generated";
import { type QuizScore, scoreQuiz } from "@/domain/quiz";

import { ScoreRing } from "./ScoreRing";

type Props = { title: string; questions: readonly Question[]; answers: readonly number[] };

const GOOD_SCORE_SHARE = 0.6;

function getVerdict({ correctCount, questionCount }: QuizScore): "perfect" | "good" | "low" {
  if (correctCount === questionCount) return "perfect";
  return correctCount / questionCount >= GOOD_SCORE_SHARE ? "good" : "low";
}

/** The score, and each question with its correct answer. */
export function QuizSummary({ title, questions, answers }: Props) {
  const { t } = useTranslation();
  const score = scoreQuiz(questions, answers);

  return (
    <ScrollBody isTextOnly>
      <View style={styles.heading}>
        <ScoreRing {...score} />
        <Text isCentered role="heading" variant="title">
          {t(`quiz.verdict.${getVerdict(score)}`)}
        </Text>
        <Text isTargetLanguage isCentered color="textSecondary">
          {title}
        </Text>
      </View>
      <Card style={styles.review}>
        {questions.map((question, index) => {
          const { options, correctIndex, questionKind, excerpt } = question;
          const prompt =
            questionKind === "authored"
              ? question.prompt
              : (excerpt ?? t(`quiz.instructions.${questionKind}`));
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
