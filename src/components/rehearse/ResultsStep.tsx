import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DrillButton } from "@/components/drill/DrillButton";
import { BottomBar } from "@/components/ui/BottomBar";
import { ListCell } from "@/components/ui/ListCell";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import type { TermSummary } from "@/data/generated";
import { createDrillItems } from "@/domain/drill";
import { useServices } from "@/services/ServicesContext";
import type { PlaylistClip } from "@/storage/playlistItemRepository";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { MakePlaylistButton } from "./MakePlaylistButton";
import { ResultRow } from "./ResultRow";
import type { Rehearsal } from "./useRehearsal";

type Props = { rehearsal: Rehearsal };

function listPlaylistClips(summaries: TermSummary[]): PlaylistClip[] {
  return summaries.flatMap(({ term, bestHit }) => {
    if (!bestHit) return [];
    const { clipId, startMs, endMs, clip } = bestHit;
    const { lang, accent, thumbnailUrl } = clip;
    return { clipId, term, lang, accent, thumbnailUrl, startMs, endMs };
  });
}

export function ResultsStep({ rehearsal: { summaries, lang, accent } }: Props) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [date] = useState(() => new Date(clock.getNowMs()));
  const name = t("practice.rehearse.playlistName", { date });
  const clips = listPlaylistClips(summaries);

  const header = (
    <View style={styles.header}>
      {clips.length < summaries.length && (
        <Text color="textSecondary">{t("practice.rehearse.noClipsHint")}</Text>
      )}
      <SectionHeader
        title={t("practice.rehearse.withClips", {
          clipCount: clips.length,
          total: summaries.length,
        })}
      />
    </View>
  );

  return (
    <>
      <ScreenHeader title={t("practice.rehearse.resultsTitle")} />
      <FlashList
        data={summaries}
        keyExtractor={(summary) => summary.term}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item: summary, index }) => (
          <ListCell index={index} rowCount={summaries.length}>
            {/* The key keeps a recycled cell from inheriting another term's playback. */}
            <ResultRow key={summary.term} summary={summary} lang={lang} accent={accent} />
          </ListCell>
        )}
      />
      <BottomBar isRaised style={styles.bar}>
        <MakePlaylistButton name={name} clips={clips} style={styles.button} />
        <DrillButton
          variant="filled"
          title={name}
          lang={lang}
          items={createDrillItems(summaries, lang, accent)}
          style={styles.button}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: 24 },
  header: { gap: 6, paddingVertical: 4 },
  bar: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1 },
});
