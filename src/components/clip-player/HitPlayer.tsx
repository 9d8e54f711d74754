import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ClipCaption } from "@/components/playback/ClipCaption";
import { ClipStage } from "@/components/playback/ClipStage";
import { StageMessage } from "@/components/playback/StageMessage";
import { useClipWordLookup } from "@/components/playback/useClipWordLookup";
import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { PronunciationRow } from "@/components/word-sheet/PronunciationRow";
import type { Hit } from "@/data/generated";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import { findTermTokens } from "@/domain/termMatching";
import { getWordRange, type Segment, type Token } from "@/domain/transcript";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { ClipControls } from "./ClipControls";
import { ClipPlayerHeader } from "./ClipPlayerHeader";
import { ClipTranscript } from "./ClipTranscript";
import { EverySpeakerButton } from "./EverySpeakerButton";
import { SwipeArea } from "./SwipeArea";
import { useHitPlayback } from "./useHitPlayback";
import { useHitSequence, type HitList } from "./useHitSequence";

type Props = {
  term: string;
  /** Must hold at least one hit. */
  list: HitList;
  initialIndex: number;
  accentMenu: ReactNode;
};

/** On a lower window, divided by the font scale, the caption scrolls with the transcript. */
const MIN_HEIGHT_FOR_FIXED_CAPTION = 740;

export function HitPlayer({ term, list, initialIndex, accentMenu }: Props) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const lookUpWord = useClipWordLookup();
  const sequence = useHitSequence(list, initialIndex);
  const hit = list.hits[sequence.index] as Hit;
  const playback = useHitPlayback(hit, list.hits[sequence.index + 1], sequence);
  const { player, players, isEverySpeaker, setIsEverySpeaker } = playback;
  const { clip } = hit;
  const accent = getSpeakerAccent(clip.accent);
  const termTokens = findTermTokens(clip.transcript, term);
  const isCaptionFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_CAPTION;

  function handleWordPress(token: Token, segment: Segment): void {
    setIsEverySpeaker(false);
    lookUpWord(clip, token, segment);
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
      <ClipPlayerHeader term={term} hit={hit} index={sequence.index} list={list} />
      <SwipeArea onSwipe={sequence.move}>
        <ClipStage player={player} players={players} hit={hit}>
          {accentMenu}
          {sequence.hasFailed && (
            <StageMessage message={t("player.unplayable")}>
              <Button
                size="small"
                icon="refresh"
                label={t("common.retry")}
                onPress={sequence.retry}
              />
            </StageMessage>
          )}
        </ClipStage>
      </SwipeArea>
      {isCaptionFixed && caption}
      <ClipTranscript
        term={term}
        clip={clip}
        player={player}
        header={isCaptionFixed ? undefined : caption}
        onWordPress={handleWordPress}
      />
      <ClipControls hit={hit} playback={playback} sequence={sequence} />
    </>
  );
}

const styles = StyleSheet.create({
  pronunciation: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 12 },
  // The button's own padding completes the gutter at the end.
  transcriptHeader: { paddingStart: SCREEN_GUTTER, paddingEnd: 6 },
});
