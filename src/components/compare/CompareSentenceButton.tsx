import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import type { TargetLanguage } from "@/domain/languages";
import { findSegmentIndex, type Segment } from "@/domain/transcript";
import { useAppNavigation } from "@/navigation/routes";
import type { Player } from "@/services/playback/player";

type Props = {
  player: Player;
  segments: Segment[];
  lang: TargetLanguage;
  mediaUrl: string;
  isSynthetic: boolean;
};

/** Opens the comparison for the sentence at the position of `player`. */
export function CompareSentenceButton({ player, segments, lang, mediaUrl, isSynthetic }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openComparison() {
    const segment = segments[findSegmentIndex(segments, player.state.positionMs)] ?? segments[0];
    if (!segment) return;
    const { text, startMs, endMs } = segment;
    navigation.navigate("Compare", {
      word: text,
      lang,
      bestHit: { startMs, endMs, clip: { videoUrl: mediaUrl, isSynthetic, accent: "none" } },
    });
  }

  return (
    <IconButton
      variant="tonal"
      icon="mic"
      label={t("practice.compare.title")}
      onPress={openComparison}
    />
  );
}
