import { useEffect, useEffectEvent, useState } from "react";

import type { Story } from "@/data/generated";
import { findSegmentIndex, getSentenceRange } from "@/domain/transcript";
import { usePauseOnBlur } from "@/hooks/playback/usePauseOnBlur";
import { usePlayer, usePlayerState } from "@/hooks/playback/usePlayer";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { useStoryProgressActions } from "@/hooks/useStoryProgress";
import type { Player } from "@/services/playback/player";
import type { PlayerState } from "@/services/playback/playerState";

/** A story resumes at the start of the interrupted sentence, and from 0 after its end. */
function getResumePositionMs({ transcript }: Story, { positionMs, hasEnded }: PlayerState): number {
  const index = findSegmentIndex(transcript, positionMs);
  return hasEnded || index === 0 ? 0 : getSentenceRange(transcript, index).startMs;
}

/** Plays `story` from `startMs`. Once its media has loaded, counts it and saves its position. */
export function useStoryPlayback(
  story: Story,
  startMs: number,
): { player: Player; hasLoaded: boolean } {
  const { recordStoryOpened } = useQuotaGate();
  const { savePosition } = useStoryProgressActions(story.id);
  const player = usePlayer({
    kind: story.hasVideo ? "video" : "audio",
    url: story.videoUrl,
    // A story may have been imported again with a shorter recording.
    startMs: startMs < story.durationMs ? startMs : 0,
  });
  const isReady = usePlayerState(player, (state) => state.status === "ready");
  const resumePositionMs = usePlayerState(player, (state) => getResumePositionMs(story, state));
  const [hasLoaded, setHasLoaded] = useState(false);
  if (isReady && !hasLoaded) setHasLoaded(true);

  usePauseOnBlur(player);
  useEffect(() => player.play(), [player]);

  const recordOpening = useEffectEvent(() => recordStoryOpened(story.id));
  useEffect(() => {
    if (hasLoaded) recordOpening();
  }, [hasLoaded]);

  const recordPosition = useEffectEvent(savePosition);
  useEffect(() => {
    if (hasLoaded) recordPosition(resumePositionMs);
  }, [hasLoaded, resumePositionMs]);

  return { player, hasLoaded };
}
