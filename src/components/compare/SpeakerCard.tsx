import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { IpaText } from "@/components/ui/IpaText";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import type { ComparisonTarget } from "@/domain/comparison";
import type { TextVariant } from "@/theme/typography";

import type { Comparison } from "./useComparison";
import { VoiceCard } from "./VoiceCard";

type Props = { target: ComparisonTarget; comparison: Comparison };

/** The most characters that each size fits beside the play button of a narrow phone. */
const MAX_DISPLAY_LENGTH = 10;
const MAX_TITLE_LENGTH = 14;

function getTextVariant({ length }: string): TextVariant {
  if (length <= MAX_DISPLAY_LENGTH) return "display";
  return length <= MAX_TITLE_LENGTH ? "title" : "heading";
}

export function SpeakerCard({ target, comparison }: Props) {
  const { t } = useTranslation();
  const { isSpeakerSynthetic } = comparison;

  return (
    <VoiceCard
      comparison={comparison}
      voice="speaker"
      title={t("practice.compare.speaker")}
      playLabel={t("practice.compare.playSpeaker")}
      badge={
        <Badge
          icon={isSpeakerSynthetic ? "hardware-chip-outline" : "person"}
          label={t(isSpeakerSynthetic ? "common.synthetic" : "wordSheet.nativeSpeaker")}
        />
      }
    >
      <LeftToRight>
        <Text isTargetLanguage variant={getTextVariant(target.word)}>
          {target.word}
        </Text>
        {target.ipa !== undefined && <IpaText size={20}>{target.ipa}</IpaText>}
      </LeftToRight>
    </VoiceCard>
  );
}
