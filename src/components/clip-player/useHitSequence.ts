import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Hit } from "@/data/generated";
import { MAX_CONSECUTIVE_FAILURES } from "@/domain/queuePlan";
import { useShowToast } from "@/hooks/useToast";

export type HitList = {
  hits: Hit[];
  totalCount: number;
  isCountCapped: boolean;
  hasNextPage: boolean;
  /** Resolves to the number of hits that are loaded afterwards. It does not reject. */
  loadNextPage: () => Promise<number>;
};

type Direction = 1 | -1;

export type HitSequence = {
  index: number;
  /** Increases on each retry, which restarts playback even at the same index. */
  retryCount: number;
  /** The current clip failed and there is nothing left to skip to. */
  hasFailed: boolean;
  canMove: (direction: Direction) => boolean;
  /** Resolves to whether the index changed. */
  move: (direction: Direction) => Promise<boolean>;
  reportLoaded: () => void;
  reportFailure: () => Promise<void>;
  retry: () => void;
};

/** The next page is requested when this few hits remain, so Next never waits for it. */
const PAGE_PREFETCH_DISTANCE = 3;

/** The position in a paged list of hits, and the skipping of clips that fail. */
export function useHitSequence(list: HitList, initialIndex: number): HitSequence {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [requestedIndex, setIndex] = useState(initialIndex);
  // `loadNextPage` resolves before its page is rendered, so the request can be ahead of `list`.
  const index = Math.min(requestedIndex, list.hits.length - 1);
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const lastDirection = useRef<Direction>(1);
  const failedIndexes = useRef<number[]>([]);
  const isNearEnd = list.hasNextPage && index >= list.hits.length - PAGE_PREFETCH_DISTANCE;
  const prefetchNextPage = useEffectEvent(() => void list.loadNextPage());

  useEffect(() => {
    if (isNearEnd) prefetchNextPage();
  }, [isNearEnd, list.hits.length]);

  function canMove(direction: Direction): boolean {
    return direction === -1 ? index > 0 : index + 1 < list.hits.length || list.hasNextPage;
  }

  async function move(direction: Direction): Promise<boolean> {
    if (!canMove(direction)) return false;
    const targetIndex = index + direction;
    if (targetIndex >= list.hits.length && targetIndex >= (await list.loadNextPage())) {
      showToast({ message: t("player.nextPageFailed") });
      return false;
    }
    lastDirection.current = direction;
    setHasFailed(false);
    // The user may have moved elsewhere while the page loaded.
    setIndex((currentIndex) => (currentIndex === index ? targetIndex : currentIndex));
    return true;
  }

  async function reportFailure(): Promise<void> {
    const failureCount = failedIndexes.current.push(index);
    if (failureCount < MAX_CONSECUTIVE_FAILURES && (await move(lastDirection.current))) {
      showToast({ message: t("player.skippedUnplayable") });
    } else {
      setHasFailed(true);
    }
  }

  function reportLoaded(): void {
    failedIndexes.current = [];
  }

  function retry(): void {
    setIndex(failedIndexes.current[0] ?? index);
    setRetryCount(retryCount + 1);
    setHasFailed(false);
    failedIndexes.current = [];
    lastDirection.current = 1;
  }

  return { index, retryCount, hasFailed, canMove, move, reportLoaded, reportFailure, retry };
}
