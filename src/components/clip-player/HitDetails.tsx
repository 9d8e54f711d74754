import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ClipCaption } from "@/components/playback/ClipCaption";
import { Transcript } from "@/components/transcript/Transcript";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { Hit } from "@/data/generated";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import { findTermTokens } from "@/domain/termMatching";
import { getWordRange, type Segment, type Token } from "@/domain/transcript";
import { useWordLookup } from "@/hooks/useWordLookup";
import type { Player } from "@/services/playback/player";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { EverySpeakerButton } from "./EverySpeakerButton";
import { PronunciationRow } from "./PronunciationRow";

type Props = {
  term: string;
  hit: Hit;
  player: Player;
  isEverySpeaker: boolean;
  setIsEverySpeaker: (isEnabled: boolean) => void;
};

/** In a shorter window, divided by the font scale, the caption scrolls with the transcript. */
const MIN_HEIGHT_FOR_FIXED_CAPTION = 740;

/** The subtitle, pronunciation and transcript below a hit's video. */
export function HitDetails({ term, hit, player, isEverySpeaker, setIsEverySpeaker }: Props) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const lookUpWord = useWordLookup();
  const { clip } = hit;
  const accent = getSpeakerAccent(clip.accent);
  const termTokens = findTermTokens(clip.transcript, term);
  const isCaptionFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_CAPTION;

  function handleWordPress(token: Token, segment: Segment): void {
    setIsEverySpeaker(false);
    lookUpWord(clip, token.text, segment.text);
  }

  function playWord(): void {
    setIsEverySpeaker(false);
    void player.playRange(getWordRange(hit));
  }

  function stopEverySpeaker(): void {
    setIsEverySpeaker(false);
    player.pause();
  }

  const caption = (
    <View>
      <ClipCaption
        clip={clip}
        hit={hit}
        player={player}
        termTokens={termTokens}
        onWordPress={handleWordPress}
      />
      <View style={styles.pronunciation}>
        <PronunciationRow term={term} lang={clip.lang} accent={accent} onPlayWord={playWord} />
      </View>
      <View style={styles.transcriptHeader}>
        <SectionHeader
          title={t("transcript.heading")}
          trailing={
            <EverySpeakerButton
              isActive={isEverySpeaker}
              onStart={() => setIsEverySpeaker(true)}
              onStop={stopEverySpeaker}
            />
          }
        />
      </View>
    </View>
  );

  return (
    <>
      {isCaptionFixed && caption}
      <Transcript
        key={clip.id}
        segments={clip.transcript}
        player={player}
        lang={clip.lang}
        termTokens={termTokens}
        hasLoopButtons={false}
        // Following playback would scroll the caption away.
        followsPlayback={isCaptionFixed}
        header={isCaptionFixed ? undefined : caption}
        onWordPress={handleWordPress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pronunciation: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 12 },
  // The button's own padding completes the gutter at the end.
  transcriptHeader: { paddingStart: SCREEN_GUTTER, paddingEnd: 6 },
});
