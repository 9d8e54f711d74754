import { useEffect, useRef } from "react";
import { Trans, useTranslation } from "react-i18next";
import { AccessibilityInfo, Text as NativeText, StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Phoneme, PhonemeExample } from "@/data/generated/types.gen";
import { getInstructionKeys } from "@/domain/articulation/instructions";

type Props = { phoneme: Phoneme };

function ExampleWord({ example: { word, start, end } }: { example: PhonemeExample }) {
  return (
    <Text isTargetLanguage variant="bodyStrong">
      {word.slice(0, start)}
      <NativeText style={styles.letters}>{word.slice(start, end)}</NativeText>
      {word.slice(end)}
    </Text>
  );
}

export function InstructionCard({ phoneme: { symbol, poses, example } }: Props) {
  const { t } = useTranslation();
  const instruction = getInstructionKeys(symbol, poses)
    .map((key) => t(`lab.instructions.${key}`))
    .join(" ");

  // The screen reader's focus stays on the chips, so each new instruction is announced.
  const announcedInstructionRef = useRef(instruction);
  useEffect(() => {
    if (announcedInstructionRef.current === instruction) return;
    announcedInstructionRef.current = instruction;
    AccessibilityInfo.announceForAccessibility(instruction);
  }, [instruction]);

  return (
    <Card accessible style={styles.card}>
      <Text variant="bodyStrong">
        {example ? (
          <Trans
            i18nKey="lab.example"
            components={{ example: <ExampleWord example={example} /> }}
          />
        ) : (
          t("lab.howToSay")
        )}
      </Text>
      <Text variant="label" weight="400" color="textSecondary">
        {instruction}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Three lines fit, so that the content below stays still between most phonemes.
  card: { gap: 2, minHeight: 112, paddingVertical: 14 },
  letters: { textDecorationLine: "underline" },
});
