import { Text } from "react-native";

import type { Variant } from "@/data/generated/types.gen";
import { useTheme } from "@/theme/ThemeContext";

type Props = { variant: Pick<Variant, "ipa" | "phonemes">; activeIndex: number | null };

/** The text of an `IpaText`, with one phoneme highlighted. */
export function HighlightedIpa({ variant: { ipa, phonemes }, activeIndex }: Props) {
  const { colors } = useTheme();
  if (activeIndex === null) return ipa;

  // Stress marks and syllable breaks lie between the symbols, so each is searched for in turn.
  let startIndex = 0;
  let endIndex = 0;
  for (const { symbol } of phonemes.slice(0, activeIndex + 1)) {
    startIndex = ipa.indexOf(symbol, endIndex);
    if (startIndex === -1) return ipa;
    endIndex = startIndex + symbol.length;
  }
  return (
    <>
      {ipa.slice(0, startIndex)}
      <Text style={{ color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer }}>
        {ipa.slice(startIndex, endIndex)}
      </Text>
      {ipa.slice(endIndex)}
    </>
  );
}
