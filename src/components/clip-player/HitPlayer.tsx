import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import { ClipStage } from "@/components/playback/ClipStage";
import { DeferredContent } from "@/components/playback/DeferredContent";
import { StageMessage } from "@/components/playback/StageMessage";
import { Button } from "@/components/ui/Button";
import type { Hit } from "@/data/generated";

import type { AccentChoice } from "./AccentMenu";
import { ClipControls } from "./ClipControls";
import { ClipPlayerHeader } from "./ClipPlayerHeader";
import { HitDetails } from "./HitDetails";
import { SwipeArea } from "./SwipeArea";
import { useHitPlayback } from "./useHitPlayback";
import { useHitSequence, type HitList } from "./useHitSequence";

type Props = {
  term: string;
  /** Must hold at least one hit. */
  list: HitList;
  initialIndex: number;
  /** Absent for a language without accents. */
  accentChoice?: AccentChoice;
};

export function HitPlayer({ term, list, initialIndex, accentChoice }: Props) {
  const { t } = useTranslation();
  const sequence = useHitSequence(list, initialIndex);
  const hit = list.hits[sequence.index] as Hit;
  const playback = useHitPlayback(hit, list.hits[sequence.index + 1], sequence);
  const { player, players, isEverySpeaker, setIsEverySpeaker } = playback;
  // Rendering text is the slowest part of a clip change, so the next video starts before it.
  const deferredHit = useDeferredValue(hit);
  const deferredIndex = useDeferredValue(sequence.index);
  const deferredPlayer = useDeferredValue(player);

  return (
    <>
      <ClipPlayerHeader
        term={term}
        hit={deferredHit}
        index={deferredIndex}
        list={list}
        accentChoice={accentChoice}
      />
      <SwipeArea onSwipe={sequence.move}>
        <ClipStage player={player} players={players} hit={hit}>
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
      <DeferredContent>
        <HitDetails
          term={term}
          hit={deferredHit}
          player={deferredPlayer}
          isEverySpeaker={isEverySpeaker}
          setIsEverySpeaker={setIsEverySpeaker}
        />
      </DeferredContent>
      <ClipControls hit={hit} playback={playback} sequence={sequence} />
    </>
  );
}
