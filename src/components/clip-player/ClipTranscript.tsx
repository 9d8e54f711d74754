import { useDeferredValue, type ReactElement } from "react";

import { Transcript } from "@/components/transcript/Transcript";
import type { Clip } from "@/data/generated";
import { findTermTokens } from "@/domain/termMatching";
import type { Segment, Token } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";

type Props = {
  term: string;
  clip: Clip;
  player: Player;
  /** With a header the list does not follow playback, which would scroll the header away. */
  header?: ReactElement;
  onWordPress: (token: Token, segment: Segment) => void;
};

export function ClipTranscript({ term, clip, player, header, onWordPress }: Props) {
  // Mounting a list is the slowest part of a clip change, so the next video starts before it.
  const shownClip = useDeferredValue(clip);
  const shownPlayer = useDeferredValue(player);

  return (
    <Transcript
      key={shownClip.id}
      segments={shownClip.transcript}
      player={shownPlayer}
      lang={shownClip.lang}
      termTokens={findTermTokens(shownClip.transcript, term)}
      hasLoopButtons={false}
      followsPlayback={header === undefined}
      header={header}
      onWordPress={onWordPress}
    />
  );
}
