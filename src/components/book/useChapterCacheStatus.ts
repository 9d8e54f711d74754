import { useStore } from "zustand";

import type { IconName } from "@/components/ui/Icon";
import type { ChapterSummary } from "@/data/generated";
import { CACHE_LIMIT_BYTES, type CacheState } from "@/domain/chapterCache";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import type { ColorName } from "@/theme/colors";

type CacheStatus = CacheState | "tooLarge";
type StatusIcon = { icon: IconName; color: ColorName };

const STATUS_ICONS: Record<CacheStatus, StatusIcon> = {
  none: { icon: "cloud-download-outline", color: "textSecondary" },
  downloading: { icon: "arrow-down-circle", color: "primary" },
  cached: { icon: "checkmark-circle", color: "success" },
  failed: { icon: "alert-circle", color: "danger" },
  tooLarge: { icon: "wifi", color: "textSecondary" },
};

export function useChapterCacheStatus({
  id,
  audioBytes,
}: ChapterSummary): StatusIcon & { status: CacheStatus } {
  const { cache } = useAudiobookServices();
  const state = useStore(cache.index.store, (entries) => entries[id]?.state ?? "none");
  const status = audioBytes > CACHE_LIMIT_BYTES ? "tooLarge" : state;
  return { status, ...STATUS_ICONS[status] };
}
