import type { ReactElement } from "react";

import type { TargetLanguage } from "@/domain/languages";
import { groupPassages } from "@/domain/passages";
import type { Segment, Token } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";

import { TranscriptList } from "./TranscriptList";
import { TranscriptPassage } from "./TranscriptPassage";

type Props = {
  segments: readonly Segment[];
  player: Player;
  lang: TargetLanguage;
  onWordPress: (token: Token, segment: Segment) => void;
  footer?: ReactElement;
};

/** A transcript set like a book: sentences run on within their paragraph. */
export function ParagraphTranscript({ footer, ...passageProps }: Props) {
  return (
    <TranscriptList
      rows={groupPassages(passageProps.segments)}
      player={passageProps.player}
      hasFadedEdges
      footer={footer}
      renderRow={(passage) => <TranscriptPassage passage={passage} {...passageProps} />}
    />
  );
}
