import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Dialog } from "@/components/ui/Dialog";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ChapterSummary } from "@/data/generated";
import { BYTES_PER_MEGABYTE, CACHE_LIMIT_BYTES } from "@/domain/chapterCache";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import { useShowToast } from "@/hooks/useToast";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import { useChapterCacheStatus } from "./useChapterCacheStatus";

type Props = { chapter: ChapterSummary };

/** Shows a chapter's cache state and size, and downloads, cancels or removes it. */
export function CacheButton({ chapter }: Props) {
  const { t } = useTranslation();
  const { cache } = useAudiobookServices();
  const showToast = useShowToast();
  const { status, icon, color } = useChapterCacheStatus(chapter);
  const percent = useStore(cache.percentStore, (percents) => percents[chapter.id] ?? 0);
  const [isConfirming, setIsConfirming] = useState(false);
  const size = t("common.megabytes", { size: chapter.audioBytes / BYTES_PER_MEGABYTE });
  const captions = {
    none: size,
    downloading: t("library.percent", { fraction: percent / 100 }),
    cached: size,
    failed: t("common.retry"),
    tooLarge: size,
  };

  async function downloadChapter(): Promise<void> {
    await cache.download(chapter, { reason: "user" });
    if (cache.getState(chapter.id) === "failed") {
      showToast({ message: t("library.downloadFailed") });
    }
  }

  function handlePress(): void {
    if (status === "cached") setIsConfirming(true);
    else if (status === "downloading") void cache.remove(chapter.id);
    else if (status !== "tooLarge") void downloadChapter();
    else {
      const limit = CACHE_LIMIT_BYTES / BYTES_PER_MEGABYTE;
      showToast({ message: t("library.tooLargeMessage", { limit }) });
    }
  }

  function removeChapter(): void {
    setIsConfirming(false);
    void cache.remove(chapter.id);
  }

  return (
    <>
      <Touchable
        aria-label={t(`library.cacheActions.${status}`, { title: chapter.title, size })}
        onPress={handlePress}
        style={styles.button}
      >
        <Icon name={icon} color={color} />
        <Text
          isCentered
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.caption}
        >
          {captions[status]}
        </Text>
      </Touchable>
      {isConfirming && (
        <Dialog
          title={t("library.removeTitle")}
          message={t("library.removeMessage")}
          confirmLabel={t("library.remove")}
          isDestructive
          onConfirm={removeChapter}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: 84, alignItems: "center", justifyContent: "center", padding: 4 },
  caption: { fontSize: 12 },
});
