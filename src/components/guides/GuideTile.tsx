import { useTranslation } from "react-i18next";
import { StyleSheet, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { GuideSummary } from "@/data/generated";
import { useAppNavigation } from "@/navigation/routes";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useFontScale } from "@/theme/useFontScale";

import { useGuideTopic } from "./useGuideTopic";

type Props = { guide: GuideSummary };

export const TILE_HEIGHT = 190;
const MIN_TILE_WIDTH = 130;

/** Sizes a tile for two columns, or for one when large text needs the width. */
export function useTileCellStyle(): ViewStyle {
  return { flexGrow: 1, flexBasis: "40%", minWidth: MIN_TILE_WIDTH * useFontScale() };
}

export function GuideTile({ guide }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, icon, tint } = useGuideTopic(guide);
  const cellStyle = useTileCellStyle();
  const wordCount = t("common.wordCount", { count: guide.entryCount });
  const tintedText = { color: tint.foreground };

  return (
    <Touchable
      aria-label={`${title}, ${wordCount}`}
      onPress={() => navigation.navigate("Guide", { guideId: guide.id })}
      style={[cellStyle, styles.tile, { backgroundColor: tint.background }]}
    >
      <Icon name={icon} size={64} colorValue={tint.foreground} />
      <Text isCentered variant="eyebrow" style={[styles.eyebrow, tintedText]}>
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

const styles = StyleSheet.create({
  tile: {
    minHeight: TILE_HEIGHT,
    alignItems: "center",
    paddingHorizontal: 8,
    paddingTop: 26,
    paddingBottom: 18,
    borderRadius: CORNER_RADIUS,
  },
  eyebrow: { marginTop: 14 },
});
