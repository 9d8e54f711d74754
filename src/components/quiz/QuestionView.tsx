import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { Question } from "@/data/generated";
import { quoteTranscript, type Segment } from "@/domain/transcript";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { AnswerOption, type OptionState } from "./AnswerOption";
import { ListenCard } from "./ListenCard";

type Props = {
  title: string;
  question: Question;
  transcript: readonly Segment[];
  mediaUrl: string;
  /** Absent until the question is answered. */
  chosenIndex: number | undefined;
  onAnswer: (optionIndex: number) => void;
};

export function QuestionView({
  title,
  question,
  transcript,
  mediaUrl,
  chosenIndex,
  onAnswer,
}: Props) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { prompt, options, correctIndex, questionKind, excerpt, startMs, endMs } = question;
  const range = startMs === null || endMs === null ? null : { startMs, endMs };
  const isAuthored = questionKind === "authored";
  // An authored prompt is in the target language, and an instruction in the interface language.
  const HeadingView = isAuthored ? LeftToRight : View;
  const isAnswered = chosenIndex !== undefined;
  const isCorrect = chosenIndex === correctIndex;
  const feedback = t(isCorrect ? "quiz.correct" : "quiz.incorrect");
  useAnnouncement(isAnswered ? feedback : undefined);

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
      <HeadingView style={styles.heading}>
        <Text isTargetLanguage variant="eyebrow" color="textSecondary">
          {title}
        </Text>
        <Text isTargetLanguage={isAuthored} role="heading" variant="title">
          {isAuthored ? prompt : t(`quiz.instructions.${questionKind}`)}
        </Text>
      </HeadingView>
      {!isAuthored && range && (
        <ListenCard title={t("quiz.listen")} quote={excerpt} mediaUrl={mediaUrl} range={range} />
      )}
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
          <Text role="alert" variant="bodyStrong" color={isCorrect ? "success" : "danger"}>
            {feedback}
          </Text>
          {isAuthored && range && (
            <ListenCard
              title={t("quiz.hearAnswer")}
              quote={quoteTranscript(transcript, range)}
              mediaUrl={mediaUrl}
              range={range}
            />
          )}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingHorizontal: SCREEN_GUTTER, paddingVertical: 16 },
  heading: { alignItems: "flex-start", gap: 4 },
  group: { gap: 10 },
});
