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
  header?: ReactElement;
  footer?: ReactElement;
};

/** A transcript set like a book: sentences run on within their paragraph. */
export function ParagraphTranscript({ header, footer, ...passageProps }: Props) {
  return (
    <TranscriptList
      rows={groupPassages(passageProps.segments)}
      player={passageProps.player}
      header={header}
      footer={footer}
      renderRow={(passage) => <TranscriptPassage passage={passage} {...passageProps} />}
    />
  );
}
