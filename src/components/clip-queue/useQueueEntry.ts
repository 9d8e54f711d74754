import { isNotFoundError } from "@/data/apiClient";
import { useClipQuery } from "@/data/clipQueries";
import type { Clip } from "@/data/generated";
import { isClipItem, isSpeechItem, type DrillOptions, type QueueItem } from "@/domain/queuePlan";
import {
  getEnclosingSentenceRange,
  getWordRange,
  quoteTranscript,
  type TimeRange,
} from "@/domain/transcript";
import type { MediaSource } from "@/services/playback/mediaBackend";
import { WHOLE_SOURCE } from "@/services/playback/playerState";

/** What is needed to play one item. */
export type QueueEntry = {
  source: MediaSource;
  range: TimeRange;
  /** The text of `range`, if it is a sentence. */
  sentenceText?: string;
  /** Absent for an item that has only audio. */
  hit?: TimeRange & { clip: Clip };
};

type QueueEntryQuery = {
  entry: QueueEntry | undefined;
  error: "gone" | "offline" | undefined;
  retry: () => void;
};

/** Fetches an item's clip, if it has one, and derives the range to play. */
export function useQueueEntry(
  item: QueueItem | undefined,
  unit: DrillOptions["unit"],
): QueueEntryQuery {
  const query = useClipQuery(item && isClipItem(item) ? item.clipId : undefined);
  const retry = () => void query.refetch();
  const settledError = query.isFetching ? null : query.error;

  if (isNotFoundError(settledError)) return { entry: undefined, error: "gone", retry };
  const entry = item && createEntry(item, query.data, unit);
  return { entry, error: settledError && !entry ? "offline" : undefined, retry };
}

function createEntry(
  item: QueueItem,
  clip: Clip | undefined,
  unit: DrillOptions["unit"],
): QueueEntry | undefined {
  if (isSpeechItem(item)) return undefined;
  if (!isClipItem(item)) {
    return { source: { kind: "audio", url: item.audioUrl }, range: WHOLE_SOURCE };
  }
  if (!clip) return undefined;
  const range =
    unit === "word" ? getWordRange(item) : getEnclosingSentenceRange(clip.transcript, item);
  return {
    source: { kind: "video", url: clip.videoUrl, startMs: range.startMs, playsInBackground: true },
    range,
    sentenceText: unit === "sentence" ? quoteTranscript(clip.transcript, item) : undefined,
    hit: { startMs: item.startMs, endMs: item.endMs, clip },
  };
}
