import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { findSegmentIndex, findTokenIndex, type Segment } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";

/** Where the active sentence rests, from 0 (top of the viewport) to 1 (bottom). */
const RESTING_VIEW_POSITION = 0.3;
/** A row with more tokens may be taller than the viewport, so it scrolls in steps. */
const LONG_ROW_TOKEN_COUNT = 30;
const TOKENS_PER_STEP = 8;

/** Scroll events this soon after an automatic scroll belong to it. */
const AUTO_SCROLL_DURATION_MS = 800;

type ScrollTarget = { index: number; viewPosition: number };

type FollowControls = {
  isFollowing: boolean;
  startFollowing: () => void;
  stopFollowing: () => void;
  handleScroll: () => void;
};

/** Scrolls the list to the active sentence, without a render, until `stopFollowing` is called. */
export function useFollowPlayback<Row extends Segment>(
  listRef: RefObject<FlashListRef<Row> | null>,
  player: Player,
  segments: readonly Row[],
  isEnabled: boolean,
): FollowControls {
  const [isFollowing, setIsFollowing] = useState(true);
  const autoScrolledAtMsRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isEnabled || !isFollowing) return;
    let previousTarget: ScrollTarget | undefined;

    function scrollToPosition(positionMs: number): void {
      const target = getScrollTarget(segments, positionMs);
      if (
        target.index === previousTarget?.index &&
        target.viewPosition === previousTarget.viewPosition
      )
        return;
      const isAdjacent =
        previousTarget !== undefined && Math.abs(target.index - previousTarget.index) <= 1;
      previousTarget = target;
      const animated = isAdjacent && !isMotionReduced;
      // At its resting position the first row would cut through the list's header.
      if (target.index === 0 && target.viewPosition <= RESTING_VIEW_POSITION) {
        autoScrolledAtMsRef.current = Date.now();
        listRef.current?.scrollToTop({ animated });
        return;
      }
      autoScrolledAtMsRef.current = Infinity;
      // `viewPosition` alone would put a long row's last words at the bottom edge.
      const viewOffset =
        (target.viewPosition - RESTING_VIEW_POSITION) *
        (listRef.current?.getWindowSize().height ?? 0);
      void listRef.current
        ?.scrollToIndex({ ...target, viewOffset, animated })
        .then(() => (autoScrolledAtMsRef.current = Date.now()));
    }

    scrollToPosition(player.state.positionMs);
    return player.store.subscribe((state) => scrollToPosition(state.positionMs));
  }, [listRef, player, segments, isEnabled, isFollowing, isMotionReduced]);

  /** A screen reader or a mouse wheel scrolls without a drag; that shows as a hidden sentence. */
  function handleScroll(): void {
    const list = listRef.current;
    if (!list || !isEnabled || Date.now() - autoScrolledAtMsRef.current < AUTO_SCROLL_DURATION_MS)
      return;
    const index = findSegmentIndex(segments, player.state.positionMs);
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index > endIndex) setIsFollowing(false);
  }

  return {
    handleScroll,
    isFollowing,
    startFollowing: () => setIsFollowing(true),
    stopFollowing: () => setIsFollowing(false),
  };
}

function getScrollTarget(segments: readonly Segment[], positionMs: number): ScrollTarget {
  const index = findSegmentIndex(segments, positionMs);
  const tokens = segments[index]?.tokens ?? [];
  if (tokens.length <= LONG_ROW_TOKEN_COUNT) {
    return { index, viewPosition: RESTING_VIEW_POSITION };
  }
  const tokenIndex = Math.max(0, findTokenIndex(tokens, positionMs));
  return { index, viewPosition: (tokenIndex - (tokenIndex % TOKENS_PER_STEP)) / tokens.length };
}
