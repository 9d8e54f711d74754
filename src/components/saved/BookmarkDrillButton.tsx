import { useTranslation } from "react-i18next";

import { DrillButton } from "@/components/drill/DrillButton";
import { useTermLookup } from "@/data/termQueries";
import { createDrillItems } from "@/domain/drill";
import type { TargetLanguage } from "@/domain/languages";
import type { DrillOptions, QueueItem } from "@/domain/queuePlan";
import { useDefaultAccent } from "@/hooks/useSettings";
import { useAppStores } from "@/storage/appStores";
import { listBookmarks, sampleBookmarks } from "@/storage/bookmarkRepository";

type Props = { lang: TargetLanguage; bookmarkCount: number };

/** One batch lookup, however many bookmarks exist. */
const MAX_DRILLED_BOOKMARK_COUNT = 100;

export function BookmarkDrillButton({ lang, bookmarkCount }: Props) {
  const { t } = useTranslation();
  const lookUpTerms = useTermLookup();
  const { database } = useAppStores();
  const accent = useDefaultAccent(lang);
  const limit = MAX_DRILLED_BOOKMARK_COUNT;

  async function loadItems({ isShuffled }: DrillOptions): Promise<QueueItem[]> {
    const readBookmarks = isShuffled ? sampleBookmarks : listBookmarks;
    const terms = (await readBookmarks(database, lang, limit)).map(({ word }) => word);
    return createDrillItems(await lookUpTerms({ terms, lang, accent }), lang, accent);
  }

  return (
    <DrillButton
      size="small"
      title={t("saved.bookmarks")}
      items={loadItems}
      footnote={bookmarkCount > limit ? t("practice.drill.bookmarkLimit", { limit }) : undefined}
    />
  );
}
