import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { Headword } from "@/components/ui/Headword";
import { IpaText } from "@/components/ui/IpaText";
import { LeftToRight } from "@/components/ui/LeftToRight";
import type { ComparisonTarget } from "@/domain/comparison";

import type { Comparison } from "./useComparison";
import { VoiceCard } from "./VoiceCard";

type Props = { target: ComparisonTarget; comparison: Comparison };

const PADDING_AND_BUTTON_WIDTH = 106;
/** Above this, a long word would split beside the play button. */
const MAX_WORD_FONT_SCALE = 1.5;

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
        <Headword
          text={target.word}
          reservedWidth={PADDING_AND_BUTTON_WIDTH}
          maxFontSizeMultiplier={MAX_WORD_FONT_SCALE}
        />
        {target.ipa !== undefined && <IpaText size={20}>{target.ipa}</IpaText>}
      </LeftToRight>
    </VoiceCard>
  );
}
