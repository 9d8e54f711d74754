import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Subtitle } from "@/components/transcript/Subtitle";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Touchable } from "@/components/ui/Touchable";
import type { Clip } from "@/data/generated";
import type { Segment, TimeRange, Token } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";
import { MIN_TOUCH_SIZE, SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { useFontScale } from "@/theme/useFontScale";

import { CreditText } from "./CreditText";
import { SourceSheet } from "./SourceSheet";

type Props = {
  clip: Clip;
  hit: TimeRange & { isVerified?: boolean };
  player: Player;
  termTokens: ReadonlySet<Token>;
  onWordPress: (token: Token, segment: Segment) => void;
};

/** At the default text size. Placeholders take the same height, so nothing moves. */
export const CAPTION_HEIGHT = 118;
/** With less room beside the marks, the credit moves to its own line. */
const MIN_CREDIT_WIDTH = 120;

/** The subtitle, the marks and the credit line below a clip. */
export function ClipCaption({ clip, hit, player, termTokens, onWordPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  // Held in state, so that an open sheet keeps its clip when playback advances.
  const [shownSource, setShownSource] = useState<Clip["source"] | null>(null);
  const { title, license } = clip.source;
  const isVerified = clip.verified && hit.isVerified !== false;
  const markTint = { background: colors.background, foreground: colors.textSecondary };

  return (
    <View style={[styles.caption, { backgroundColor: colors.surface }]}>
      <Subtitle
        segments={clip.transcript}
        player={player}
        lang={clip.lang}
        hit={hit}
        termTokens={termTokens}
        onWordPress={onWordPress}
      />
      <LeftToRight style={styles.footer}>
        {clip.isSynthetic && <Badge label={t("common.synthetic")} tint={markTint} />}
        {!isVerified && <Badge label={t("player.unverified")} tint={markTint} />}
        <Touchable
          aria-label={t("player.sourceLabel", { title, license })}
          testID="clip-credit"
          onPress={() => setShownSource(clip.source)}
          style={[styles.credit, { flexBasis: MIN_CREDIT_WIDTH * fontScale }]}
        >
          <CreditText name={title} license={license} />
          <Icon isInline name="information-circle-outline" size={15} color="textSecondary" />
        </Touchable>
      </LeftToRight>
      {shownSource && <SourceSheet source={shownSource} onClose={() => setShownSource(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: CAPTION_HEIGHT, paddingHorizontal: SCREEN_GUTTER, paddingTop: 14 },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  credit: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
  },
});
