import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useReducer, type Dispatch } from "react";
import { useTranslation } from "react-i18next";

import {
  createQueuePlan,
  getGapMs,
  isSpeechItem,
  type DrillOptions,
  type QueueItem,
} from "@/domain/queuePlan";
import {
  createQueueState,
  findAdjacentItemStep,
  findItemStep,
  reduceQueue,
  type ItemFailure,
  type QueueAction,
  type QueueState,
} from "@/domain/queueState";
import { usePlaybackSpeed, type PlaybackSpeed } from "@/hooks/playback/usePlaybackSpeed";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import { usePreloadingPlayer, type PreloadingPlayer } from "@/hooks/playback/usePreloadingPlayer";
import { useShowToast } from "@/hooks/useToast";

import { useQueueEntry, type QueueEntry } from "./useQueueEntry";
import { useSpeakItem } from "./useSpeakItem";

type Options = { items: QueueItem[]; startIndex?: number; isLooping: boolean; drill: DrillOptions };

export type ClipQueue = PreloadingPlayer &
  PlaybackSpeed & {
    state: QueueState;
    dispatch: Dispatch<QueueAction>;
    item: QueueItem | undefined;
    entry: QueueEntry | undefined;
    /** Also true during a gap and while the next clip loads. */
    isPlaying: boolean;
    isOffline: boolean;
    retryRequest: () => void;
  };

/** Runs the queue's state machine: plays each step, times each gap and reports the results. */
export function useClipQueue(options: Options): ClipQueue {
  const { items, drill } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const speakItem = useSpeakItem();
  const [state, dispatch] = useReducer(reduceQueue, options, createInitialState);
  const { phase, isPaused, startCount, gapMs } = state;

  const getItem = (stepIndex: number | null) => items[state.plan[stepIndex ?? -1]?.itemIndex ?? -1];
  const item = getItem(state.stepIndex);
  const { entry, error, retry } = useQueueEntry(item, drill.unit);
  const nextEntry = useQueueEntry(getItem(findAdjacentItemStep(state, 1)), drill.unit).entry;
  const { player, players } = usePreloadingPlayer(
    state.itemChangeCount,
    entry?.source ?? null,
    nextEntry?.source ?? null,
  );
  const speed = usePlaybackSpeed(player, "clip");
  const isPlayerStopped = usePlayerState(
    player,
    ({ isPlaying, status }) => !isPlaying && status !== "idle",
  );
  const isStepDue = phase === "step" && !isPaused;
  const isGapDue = phase === "gap" && !isPaused;
  const sourceUrl = entry?.source.url;

  const skipItem = useEffectEvent((failure: ItemFailure) => {
    const term = item?.term;
    showToast({
      message:
        failure === "gone"
          ? t("player.queue.skippedGone", { term })
          : t("player.skippedUnplayable"),
    });
    dispatch({ type: "stepFailed", failure });
  });

  const playStep = useEffectEvent(async (signal: AbortSignal) => {
    if (item && isSpeechItem(item)) {
      const spokenMs = await speakItem(item, speed.speed, signal);
      if (signal.aborted) return;
      if (spokenMs === null) skipItem("unplayable");
      else dispatch({ type: "stepCompleted", gapMs: getGapMs(spokenMs, drill.gapRatio) });
      return;
    }
    if (!entry) return;
    if (player.state.status === "error") player.reload();
    const result = await player.playRange(entry.range);
    if (signal.aborted) return;
    if (result === "failed") skipItem("unplayable");
    if (result === "completed") {
      const playedMs = (player.state.positionMs - entry.range.startMs) / player.state.rate;
      dispatch({ type: "stepCompleted", gapMs: getGapMs(playedMs, drill.gapRatio) });
    }
  });

  useEffect(() => {
    if (!isStepDue) return;
    const controller = new AbortController();
    void playStep(controller.signal);
    return () => {
      controller.abort();
      player.pause();
    };
  }, [player, isStepDue, startCount, sourceUrl]);

  useEffect(() => {
    if (isStepDue && error === "gone") skipItem("gone");
  }, [isStepDue, startCount, error]);

  useEffect(() => {
    if (!isGapDue) return;
    const timer = setTimeout(() => dispatch({ type: "gapElapsed" }), gapMs);
    return () => clearTimeout(timer);
  }, [isGapDue, gapMs]);

  useEffect(() => navigation.addListener("blur", () => dispatch({ type: "paused" })), [navigation]);

  const isOffline = error === "offline";
  const isPlaying = isGapDue || (isStepDue && !isPlayerStopped && !isOffline);
  return {
    player,
    players,
    ...speed,
    state,
    dispatch,
    item,
    entry,
    isPlaying,
    isOffline,
    retryRequest: retry,
  };
}

function createInitialState({ items, startIndex, isLooping, drill }: Options): QueueState {
  const plan = createQueuePlan(items.length, drill, Math.random);
  const stepIndex = startIndex === undefined ? 0 : findItemStep(plan, startIndex);
  return { ...createQueueState(plan, isLooping), stepIndex };
}
