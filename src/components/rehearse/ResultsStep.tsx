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
import { createDrillItems } from "@/domain/drill";
import { useServices } from "@/services/ServicesContext";
import { createPlaylistClip } from "@/storage/playlistItemRepository";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { MakePlaylistButton } from "./MakePlaylistButton";
import { ResultRow } from "./ResultRow";
import type { Rehearsal } from "./useRehearsal";

type Props = { rehearsal: Rehearsal };

export function ResultsStep({ rehearsal: { summaries, lang, accent } }: Props) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [date] = useState(() => new Date(clock.getNowMs()));
  const name = t("practice.rehearse.playlistName", { date });
  const clips = summaries.flatMap(({ term, bestHit }) =>
    bestHit ? createPlaylistClip(term, bestHit) : [],
  );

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
