import { useTranslation } from "react-i18next";

import { AddToPlaylistButton } from "@/components/playlist/AddToPlaylistButton";
import { BookmarkButton } from "@/components/saved/BookmarkButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { Hit } from "@/data/generated";
import { usePronunciation } from "@/data/pronunciationQueries";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import { createPlaylistClip } from "@/storage/playlistItemRepository";

import { type AccentChoice, AccentMenu } from "./AccentMenu";
import type { HitList } from "./useHitSequence";

type Props = { term: string; hit: Hit; index: number; list: HitList; accentChoice?: AccentChoice };

export function ClipPlayerHeader({ term, hit, index, list, accentChoice }: Props) {
  const { t } = useTranslation();
  const { lang, accent } = hit.clip;
  const ipa = usePronunciation({ word: term, lang, accent: getSpeakerAccent(accent) }).data?.ipa;
  const position = { position: index + 1, total: list.totalCount };

  return (
    <ScreenHeader
      isTargetLanguage
      title={term}
      subtitle={t(list.isCountCapped ? "player.cappedPosition" : "common.position", position)}
    >
      {accentChoice && <AccentMenu {...accentChoice} />}
      <AddToPlaylistButton clip={createPlaylistClip(term, hit)} />
      <BookmarkButton word={term} lang={lang} ipa={ipa} />
    </ScreenHeader>
  );
}
