import { useTranslation } from "react-i18next";

import { CompareButton } from "@/components/compare/CompareButton";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { WordHeading } from "@/components/word-sheet/WordHeading";
import type { Pronunciation } from "@/data/generated/types.gen";

import { HighlightedIpa } from "./HighlightedIpa";
import { InstructionCard } from "./InstructionCard";
import { LockedPreview } from "./LockedPreview";
import { MouthViews } from "./MouthViews";
import { PhonemeChips } from "./PhonemeChips";
import { PlaybackBar } from "./PlaybackBar";
import { SyllableChips } from "./SyllableChips";
import { useLabPlayback } from "./useLabPlayback";
import { VariantPicker } from "./VariantPicker";
import { WordDetails } from "./WordDetails";

type Props = {
  pronunciation: Pronunciation;
  hasContext: boolean;
  isAustralian: boolean;
  onOpenWord: (word: string) => void;
};

export function LabContent({ pronunciation, hasContext, isAustralian, onOpenWord }: Props) {
  const { t } = useTranslation();
  const playback = useLabPlayback(pronunciation);
  const { variant, activeIndex, isLocked } = playback;
  const activePhoneme = variant.phonemes[activeIndex];
  const selectedPhoneme = variant.phonemes[playback.selectedIndex];

  return (
    <>
      <ScrollBody>
        <WordHeading
          word={pronunciation.word}
          ipa={<HighlightedIpa variant={variant} activeIndex={isLocked ? null : activeIndex} />}
          isEstimated={variant.isEstimated}
        >
          <SyllableChips syllables={variant.syllables} />
        </WordHeading>
        {isAustralian && (
          <Text variant="caption" color="textSecondary">
            {t("lab.australianNotice")}
          </Text>
        )}
        {isLocked ? (
          <LockedPreview />
        ) : (
          <MouthViews mouth={playback.mouth} symbol={activePhoneme?.symbol ?? ""} />
        )}
        <PhonemeChips
          phonemes={variant.phonemes}
          activeIndex={isLocked ? null : activeIndex}
          onSelect={playback.selectPhoneme}
        />
        {!isLocked && selectedPhoneme && <InstructionCard phoneme={selectedPhoneme} />}
        {playback.hasAudio && (
          <CompareButton target={{ ...playback.spokenTerm, ipa: variant.ipa }} />
        )}
        {pronunciation.variants.length > 1 && (
          <VariantPicker
            variants={pronunciation.variants}
            selectedIndex={playback.variantIndex}
            onSelect={playback.selectVariant}
          />
        )}
        <WordDetails
          pronunciation={pronunciation}
          hasContext={hasContext}
          onOpenWord={onOpenWord}
        />
      </ScrollBody>
      <PlaybackBar playback={playback} />
    </>
  );
}
