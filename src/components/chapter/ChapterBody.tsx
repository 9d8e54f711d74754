import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import type { OpenChapter } from "@/services/audiobooks/chapterSession";

import { ChapterText } from "./ChapterText";

type Props = { openChapter: OpenChapter; onSourcePress: () => void };

/** The text of the open chapter, or else its loading or offline state. */
export function ChapterBody({ openChapter, onSourcePress }: Props) {
  const { book, summary, status, chapter } = openChapter;
  const { t } = useTranslation();
  const { session } = useAudiobookServices();
  const hasAudioFailed = usePlayerState(session.player, (state) => state.status === "error");

  if (chapter && !hasAudioFailed) {
    return <ChapterText key={chapter.id} chapter={chapter} onSourcePress={onSourcePress} />;
  }
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      {status === "loading" ? (
        <SkeletonList rowCount={9} rowHeight={26} />
      ) : (
        <StateView
          icon="cloud-offline-outline"
          title={t("common.offlineTitle")}
          message={t("library.chapterUnavailable")}
        >
          <Button
            label={t("common.retry")}
            icon="refresh"
            onPress={() => void session.play(book, summary)}
          />
        </StateView>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 22 },
});
