import { StyleSheet, type TextProps } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";

type Props = Pick<TextProps, "maxFontSizeMultiplier"> & { name: string; license: string };

/** One line of credit, in which a long name is truncated before the licence is. */
export function CreditText({ name, license, ...scaleProps }: Props) {
  const textProps = {
    isTargetLanguage: true,
    variant: "caption",
    color: "textSecondary",
    numberOfLines: 1,
    ...scaleProps,
  } as const;

  return (
    <LeftToRight style={styles.row}>
      <Text {...textProps} style={styles.name}>
        {name}
      </Text>
      <Text {...textProps} style={styles.license}>
        · {license}
      </Text>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: "row", gap: 4 },
  name: { flexShrink: 1 },
  license: { flexShrink: 0, maxWidth: "60%" },
});
