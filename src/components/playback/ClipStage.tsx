import type { ReactNode } from "react";

import type { Clip } from "@/data/generated";
import type { TimeRange } from "@/domain/transcript";
import type { PreloadingPlayer } from "@/hooks/playback/usePreloadingPlayer";

import { AccentMark } from "./AccentMark";
import { AudioPoster } from "./AudioPoster";
import { ClipTimeline } from "./ClipTimeline";
import { PlayerView } from "./PlayerView";
import { StageFrame } from "./StageFrame";
import { StallSpinner } from "./StallSpinner";

type Props = PreloadingPlayer & {
  /** Absent while the clip loads, and for an item that has no clip. */
  hit?: TimeRange & { clip: Clip };
  /** Drawn over the picture. */
  children?: ReactNode;
};

/** A clip's picture with its accent and progress. The preloading player's view is hidden below it. */
export function ClipStage({ player, players, hit, children }: Props) {
  return (
    <StageFrame>
      {players.map((candidate, index) => (
        <PlayerView
          key={index}
          player={candidate}
          isHidden={candidate !== player || !hit?.clip.hasVideo}
        />
      ))}
      {hit && (
        <>
          {!hit.clip.hasVideo && <AudioPoster clip={hit.clip} hit={hit} player={player} />}
          <AccentMark accent={hit.clip.accent} />
          <ClipTimeline player={player} durationMs={hit.clip.durationMs} hit={hit} />
        </>
      )}
      <StallSpinner player={player} />
      {children}
    </StageFrame>
  );
}
