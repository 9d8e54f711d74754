import type { TFunction } from "i18next";

import type { Story } from "@/data/generated";

export type Figure = {
  name: "tempo" | "readingEase" | "everydayWords" | "sentenceLength";
  value: string;
};

/** Returns the story's figures, most important first. */
export function listFigures(t: TFunction, { wpm, readingEase, insights }: Story): Figure[] {
  const formatNumber = (value: number) => t("stories.number", { value: Math.round(value) });
  const share = insights.everydayWordShare;
  const figures: (Figure | null)[] = [
    { name: "tempo", value: formatNumber(wpm) },
    { name: "readingEase", value: formatNumber(readingEase) },
    share === null ? null : { name: "everydayWords", value: t("stories.percent", { share }) },
    { name: "sentenceLength", value: formatNumber(insights.wordsPerSentence) },
  ];
  return figures.filter((figure) => figure !== null);
}
