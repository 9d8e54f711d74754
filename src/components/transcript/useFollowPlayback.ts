import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { findSegmentIndex, type Segment } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";
import { useFontScale } from "@/theme/useFontScale";

import { getScrollTarget, RESTING_VIEW_POSITION, type ScrollTarget } from "./scrollTarget";

/** Scroll events this soon after an automatic scroll belong to it. */
const AUTO_SCROLL_DURATION_MS = 800;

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
  const fontScale = useFontScale();

  useEffect(() => {
    if (!isEnabled || !isFollowing) return;
    let previousTarget: ScrollTarget | undefined;

    function fitsViewport(index: number): boolean {
      const list = listRef.current;
      return !list || (list.getLayout(index)?.height ?? 0) <= list.getWindowSize().height;
    }

    function scrollToPosition(positionMs: number): void {
      const target = getScrollTarget(segments, positionMs, { fontScale, fitsViewport });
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
  }, [listRef, player, segments, isEnabled, isFollowing, isMotionReduced, fontScale]);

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
