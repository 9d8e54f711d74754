import type { ReactElement } from "react";

import type { TargetLanguage } from "@/domain/languages";
import type { Segment, Token } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";

import { TranscriptList } from "./TranscriptList";
import { TranscriptSentence } from "./TranscriptSentence";

type Props = {
  segments: readonly Segment[];
  player: Player;
  lang: TargetLanguage;
  onWordPress: (token: Token, segment: Segment) => void;
  /** Tokens that stay highlighted, such as the search term's. */
  termTokens?: ReadonlySet<Token>;
  hasLoopButtons?: boolean;
  followsPlayback?: boolean;
  /** These scroll with the sentences and keep the interface's direction. */
  header?: ReactElement;
  footer?: ReactElement;
};

/** A transcript with one sentence in each row. It fills its parent; give it a `key` per source. */
export function Transcript({
  segments,
  player,
  lang,
  onWordPress,
  termTokens,
  hasLoopButtons = true,
  ...listProps
}: Props) {
  return (
    <TranscriptList
      {...listProps}
      rows={segments}
      player={player}
      renderRow={(segment, index) => (
        <TranscriptSentence
          segments={segments}
          segment={segment}
          index={index}
          player={player}
          lang={lang}
          hasLoopButton={hasLoopButtons}
          termTokens={termTokens}
          onWordPress={onWordPress}
        />
      )}
    />
  );
}
