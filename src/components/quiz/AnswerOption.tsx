import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

/** `closed` is an option of an answered question that is neither chosen nor correct. */
export type OptionState = "open" | "closed" | "correct" | "incorrect";

type Props = { text: string; state: OptionState; onPress: () => void };

const MARK_SIZE = 24;
const MARKS = {
  correct: {
    icon: "checkmark-circle",
    color: "success",
    background: "successContainer",
    labelKey: "quiz.correctOption",
  },
  incorrect: {
    icon: "close-circle",
    color: "danger",
    background: "dangerContainer",
    labelKey: "quiz.incorrectOption",
  },
} as const;

/** Not a `Touchable`, which would dim the feedback once the option is disabled. */
export function AnswerOption({ text, state, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mark = state === "correct" || state === "incorrect" ? MARKS[state] : undefined;

  return (
    <Pressable
      role="button"
      aria-label={mark ? t(mark.labelKey, { option: text }) : text}
      disabled={state !== "open"}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        {
          backgroundColor: colors[pressed ? "primaryContainer" : (mark?.background ?? "surface")],
          borderColor: mark ? colors[mark.color] : "transparent",
        },
      ]}
    >
      <Text
        isTargetLanguage
        color={state === "closed" ? "textSecondary" : "text"}
        style={styles.text}
      >
        {text}
      </Text>
      <View style={styles.mark}>
        {mark && <Icon name={mark.icon} size={MARK_SIZE} color={mark.color} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
  text: { flex: 1, fontSize: 17 },
  // Always reserved, so that an answer does not reflow the text.
  mark: { width: MARK_SIZE },
});
