import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/Icon";
import type { GuideSummary } from "@/data/generated";
import type { Tint, TintName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";

type TopicArt = { icon: IconName; tintName: TintName };

const TOPIC_ART = {
  luxuryBrands: { icon: "diamond-outline", tintName: "purple" },
  techTerms: { icon: "code-slash-outline", tintName: "indigo" },
  names: { icon: "people-outline", tintName: "amber" },
  medicine: { icon: "pulse-outline", tintName: "red" },
  food: { icon: "restaurant-outline", tintName: "green" },
  places: { icon: "map-outline", tintName: "teal" },
  wordStress: { icon: "flash-outline", tintName: "amber" },
  rolledR: { icon: "sync-outline", tintName: "red" },
  misleadingLetters: { icon: "text-outline", tintName: "teal" },
  silentLetters: { icon: "volume-mute-outline", tintName: "indigo" },
  nasalVowels: { icon: "flower-outline", tintName: "purple" },
  roundedVowels: { icon: "ellipse-outline", tintName: "green" },
  umlauts: { icon: "happy-outline", tintName: "amber" },
  chSounds: { icon: "chatbubble-ellipses-outline", tintName: "purple" },
} satisfies Record<string, TopicArt>;

const DEFAULT_ART: TopicArt = { icon: "compass-outline", tintName: "indigo" };

export type GuideTopic = { title: string; icon: IconName; tint: Tint };

function isKnownTopicKey(topicKey: string): topicKey is keyof typeof TOPIC_ART {
  return Object.keys(TOPIC_ART).includes(topicKey);
}

/** A topic that an operator added keeps its authored title. */
export function useGuideTopic(guide: Pick<GuideSummary, "topic" | "topicKey">): GuideTopic {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { topic, topicKey } = guide;
  const { title, icon, tintName } = isKnownTopicKey(topicKey)
    ? { title: t(`guides.topics.${topicKey}`), ...TOPIC_ART[topicKey] }
    : { title: topic, ...DEFAULT_ART };
  return { title, icon, tint: tints[tintName] };
}
