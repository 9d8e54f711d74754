import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AddToPlaylistButton } from "@/components/playlist/AddToPlaylistButton";
import { BookmarkButton } from "@/components/saved/BookmarkButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import type { Hit } from "@/data/generated";
import { usePronunciation } from "@/data/pronunciationQueries";
import { getSpeakerAccent } from "@/domain/speakerAccent";

import type { HitList } from "./useHitSequence";

type Props = { term: string; hit: Hit; index: number; list: HitList };

export function ClipPlayerHeader({ term, hit, index, list }: Props) {
  const { t } = useTranslation();
  const { clipId, startMs, endMs } = hit;
  const { lang, accent, thumbnailUrl } = hit.clip;
  const ipa = usePronunciation({ word: term, lang, accent: getSpeakerAccent(accent) }).data?.ipa;
  const position = { position: index + 1, total: list.totalCount };

  return (
    <ScreenHeader isTargetLanguage title={term}>
      <Text
        aria-live="polite"
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.position}
      >
        {t(list.isCountCapped ? "player.cappedPosition" : "common.position", position)}
      </Text>
      <AddToPlaylistButton clip={{ clipId, term, lang, accent, thumbnailUrl, startMs, endMs }} />
      <BookmarkButton word={term} lang={lang} ipa={ipa} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  position: { marginEnd: 6, fontVariant: ["tabular-nums"] },
});
