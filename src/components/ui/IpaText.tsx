import type { ReactNode } from "react";
import type { StyleProp, TextStyle } from "react-native";

import type { ColorName } from "@/theme/colors";
import { SERIF_FONT_FAMILY } from "@/theme/typography";

import { Text } from "./Text";

type Props = {
  /** IPA without slashes. */
  children: ReactNode;
  size?: number;
  color?: ColorName;
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
};

/** Keeps the slashes and stress marks in order inside right-to-left layouts. */
const LEFT_TO_RIGHT_MARK = "\u200E";
/** Prevents a line break after the opening slash. */
const WORD_JOINER = "\u2060";

export function IpaText({
  children,
  size = 18,
  color = "textSecondary",
  numberOfLines,
  style,
}: Props) {
  return (
    <Text
      isTargetLanguage
      color={color}
      numberOfLines={numberOfLines}
      style={[{ fontFamily: SERIF_FONT_FAMILY, fontSize: size, lineHeight: size * 1.45 }, style]}
    >
      {`${LEFT_TO_RIGHT_MARK}/${WORD_JOINER}`}
      {children}
      {`/${LEFT_TO_RIGHT_MARK}`}
    </Text>
  );
}
