import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { GuideSummary } from "@/data/generated";
import { useAppNavigation } from "@/navigation/routes";
import { CORNER_RADIUS } from "@/theme/metrics";

import { useGuideTopic } from "./useGuideTopic";

type Props = { guide: GuideSummary };

export function GuideTile({ guide }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, icon, tint } = useGuideTopic(guide);
  const wordCount = t("common.wordCount", { count: guide.entryCount });
  const tintedText = { color: tint.foreground };

  return (
    <Touchable
      aria-label={`${title}, ${wordCount}`}
      onPress={() => navigation.navigate("Guide", { guideId: guide.id })}
      style={[tileStyles.cell, tileStyles.tile, { backgroundColor: tint.background }]}
    >
      <Icon name={icon} size={64} colorValue={tint.foreground} />
      <Text isCentered variant="eyebrow" style={[tileStyles.eyebrow, tintedText]}>
        {t("guides.howToSay")}
      </Text>
      <Text isCentered variant="heading" weight="800">
        {title}
      </Text>
      <Text isCentered variant="caption" style={tintedText}>
        {wordCount}
      </Text>
    </Touchable>
  );
}

export const TILE_HEIGHT = 190;

export const tileStyles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: "40%" },
  tile: {
    minHeight: TILE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 8,
    paddingVertical: 14,
    borderRadius: CORNER_RADIUS,
  },
  eyebrow: { marginTop: 14 },
});
