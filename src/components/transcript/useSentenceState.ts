import {
  findSegmentIndex,
  findTokenIndex,
  getSentenceRange,
  isSameRange,
  type Segment,
} from "@/domain/transcript";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";

/** `spokenIndex` is `null` unless the sentence is active, and -1 before its first word. */
type SentenceState = { isLooping: boolean; spokenIndex: number | null };

/** Each sentence subscribes itself, so a highlight step re-renders only the affected ones. */
export function useSentenceState(
  player: Player,
  segments: readonly Segment[],
  index: number,
): SentenceState {
  const range = getSentenceRange(segments, index);
  const isLooping = usePlayerState(player, (state) => isSameRange(state.loopRange, range));
  const spokenIndex = usePlayerState(player, ({ positionMs }) =>
    findSegmentIndex(segments, positionMs) === index
      ? findTokenIndex(segments[index]!.tokens, positionMs)
      : null,
  );
  return { isLooping, spokenIndex };
}

/** Starting a loop also plays its sentence from the start. */
export function toggleSentenceLoop(
  player: Player,
  segments: readonly Segment[],
  index: number,
): void {
  const range = getSentenceRange(segments, index);
  const isLooping = isSameRange(player.state.loopRange, range);
  player.setLoop(isLooping ? null : range);
  if (!isLooping) player.playFrom(range.startMs);
}
