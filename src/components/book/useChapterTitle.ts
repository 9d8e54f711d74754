import { useTranslation } from "react-i18next";

import type { ChapterSummary } from "@/data/generated";
import { formatChapterTitle } from "@/domain/bookProgress";

const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

/** Returns the numbered title. Right-to-left text would otherwise move the number to its end. */
export function useChapterTitle(chapter: ChapterSummary): string {
  const { i18n } = useTranslation();
  const title = formatChapterTitle(chapter);
  return i18n.dir() === "rtl" ? LEFT_TO_RIGHT_ISOLATE + title + POP_DIRECTIONAL_ISOLATE : title;
}
