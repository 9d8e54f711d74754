import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import { ProgressBar } from "./ProgressBar";
import { ScreenHeader } from "./ScreenHeader";
import { Text } from "./Text";

type Props = {
  /** Counts from 1. */
  step: number;
  stepCount: number;
};

/** The header of a task with one step a screen, such as a quiz. */
export function StepHeader({ step, stepCount }: Props) {
  const { t } = useTranslation();
  const position = t("common.position", { position: step, total: stepCount });

  return (
    <ScreenHeader dismissal="close">
      <ProgressBar fraction={step / stepCount} label={position} style={styles.progress} />
      <Text
        aria-hidden
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.position}
      >
        {position}
      </Text>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
  position: { marginHorizontal: 12 },
});
