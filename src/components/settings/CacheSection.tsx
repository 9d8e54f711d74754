import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Card } from "@/components/ui/Card";
import { Dialog } from "@/components/ui/Dialog";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { BYTES_PER_MEGABYTE, CACHE_LIMIT_BYTES, sumCachedBytes } from "@/domain/chapterCache";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import { useShowToast } from "@/hooks/useToast";
import { listCacheEntries } from "@/services/audiobooks/cacheIndex";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

export function CacheSection() {
  const { t } = useTranslation();
  const { cache, session } = useAudiobookServices();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const entries = listCacheEntries(useStore(cache.index.store));
  const cachedBytes = sumCachedBytes(entries);
  const label = t("library.storage.chapters");

  async function clearCache(): Promise<void> {
    setIsConfirming(false);
    await session.clearCache();
    const isEmpty = cache.index.listEntries().length === 0;
    showToast({ message: t(`library.storage.${isEmpty ? "cleared" : "clearedExceptPlaying"}`) });
  }

  return (
    <View>
      <SectionHeader title={t("library.storage.title")} />
      <Card style={styles.card}>
        <View style={styles.usage}>
          <Text weight="500">{label}</Text>
          <Text variant="label" weight="400" color="textSecondary">
            {t("library.storage.usage", {
              size: cachedBytes / BYTES_PER_MEGABYTE,
              limit: CACHE_LIMIT_BYTES / BYTES_PER_MEGABYTE,
            })}
          </Text>
        </View>
        <ProgressBar fraction={cachedBytes / CACHE_LIMIT_BYTES} label={label} />
        <Touchable
          aria-label={t("library.storage.clear")}
          disabled={entries.length === 0}
          onPress={() => setIsConfirming(true)}
          style={styles.clearButton}
        >
          <Text variant="bodyStrong" color="danger">
            {t("library.storage.clear")}
          </Text>
        </Touchable>
      </Card>
      {isConfirming && (
        <Dialog
          title={t("library.storage.clearTitle")}
          message={t("library.storage.clearMessage")}
          confirmLabel={t("library.remove")}
          isDestructive
          onConfirm={() => void clearCache()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  usage: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
    marginBottom: 10,
  },
  clearButton: { justifyContent: "center", minHeight: MIN_TOUCH_SIZE, marginTop: 4 },
});
