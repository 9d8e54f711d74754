import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/theme/colors";

type Props = { texts: string[]; icon: IconName; iconColor: ColorName };

/** Tips or mistakes. They are written in English, so they never mirror. */
export function AdviceCard({ texts, icon, iconColor }: Props) {
  return (
    <Card style={styles.card}>
      {texts.map((text, index) => (
        <LeftToRight key={index} style={styles.row}>
          <Icon isInline name={icon} color={iconColor} />
          <Text isTargetLanguage style={styles.text}>
            {text}
          </Text>
        </LeftToRight>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16 },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 10 },
  text: { flex: 1 },
});
