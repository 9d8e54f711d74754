import { useTranslation } from "react-i18next";
import type { AccessibilityProps } from "react-native";

import type { Segment, Token } from "@/domain/transcript";

/** Returns the props that let a screen reader look up each word of `segments`. */
export function useLookupActions(
  segments: readonly Segment[],
  onWordPress: (token: Token, segment: Segment) => void,
): AccessibilityProps {
  const { t } = useTranslation();
  const words = segments.flatMap((segment) => segment.tokens.map((token) => ({ token, segment })));

  return {
    accessibilityActions: words.map(({ token }, index) => ({
      name: String(index),
      label: t("transcript.lookUp", { word: token.text }),
    })),
    onAccessibilityAction({ nativeEvent }) {
      const word = words[Number(nativeEvent.actionName)];
      if (word) onWordPress(word.token, word.segment);
    },
  };
}
