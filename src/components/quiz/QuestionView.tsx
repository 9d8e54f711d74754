import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import type { QuizQuestion } from "@/domain/quiz";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { AnswerOption, type OptionState } from "./AnswerOption";
import { EvidenceCard } from "./EvidenceCard";

type Props = {
  title: string;
  question: QuizQuestion;
  mediaUrl: string;
  /** Absent until the question is answered. */
  chosenIndex: number | undefined;
  onAnswer: (optionIndex: number) => void;
};

export function QuestionView({ title, question, mediaUrl, chosenIndex, onAnswer }: Props) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { prompt, options, correctIndex, evidence } = question;
  const isAnswered = chosenIndex !== undefined;
  const isCorrect = chosenIndex === correctIndex;

  function getOptionState(optionIndex: number): OptionState {
    if (!isAnswered) return "open";
    if (optionIndex === correctIndex) return "correct";
    return optionIndex === chosenIndex ? "incorrect" : "closed";
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      // On a small screen the feedback appears below the visible area.
      onContentSizeChange={() => isAnswered && scrollRef.current?.scrollToEnd()}
    >
      <LeftToRight style={styles.heading}>
        <Text isTargetLanguage variant="eyebrow" color="textSecondary">
          {title}
        </Text>
        <Text isTargetLanguage role="heading" variant="title">
          {prompt}
        </Text>
      </LeftToRight>
      <LeftToRight style={styles.group}>
        {options.map((option, index) => (
          <AnswerOption
            key={index}
            text={option}
            state={getOptionState(index)}
            onPress={() => onAnswer(index)}
          />
        ))}
      </LeftToRight>
      {isAnswered && (
        <View style={styles.group}>
          <Text
            role="alert"
            aria-live="polite"
            variant="bodyStrong"
            color={isCorrect ? "success" : "danger"}
          >
            {t(isCorrect ? "quiz.correct" : "quiz.incorrect")}
          </Text>
          {evidence && <EvidenceCard evidence={evidence} mediaUrl={mediaUrl} />}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingHorizontal: SCREEN_GUTTER, paddingVertical: 16 },
  heading: { gap: 4 },
  group: { gap: 10 },
});
