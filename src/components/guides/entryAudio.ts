import type { GuideEntry, GuidePronunciation, Hit } from "@/data/generated";
import type { TargetLanguage } from "@/domain/languages";
import type { QueueItem } from "@/domain/queuePlan";
import { matchesTranscription, type SpokenTerm } from "@/domain/wordAudio";

/** A speaker of the other accent would contradict the IPA on screen. */
function findMatchingHit(entry: GuideEntry, pronunciation?: GuidePronunciation): Hit | undefined {
  return entry.hits.find((hit) => matchesTranscription(hit, pronunciation?.accent ?? "none"));
}

/** A real speaker comes first, but the entry's own audio is clearer than a synthetic clip. */
export function createSpokenTerm(
  entry: GuideEntry,
  pronunciation: GuidePronunciation,
  lang: TargetLanguage,
): SpokenTerm {
  const { accent, audioUrl } = pronunciation;
  const hit = findMatchingHit(entry, pronunciation);
  return {
    word: entry.term,
    lang,
    accent: accent === "none" ? undefined : accent,
    bestHit: hit?.clip.isSynthetic && audioUrl ? null : hit,
    audioUrl,
  };
}

/** Returns one item for each entry that has a clip or audio. */
export function createQueueItems(entries: GuideEntry[]): QueueItem[] {
  return entries.flatMap((entry): QueueItem[] => {
    const { term, audioUrl, pronunciations } = entry;
    const hit = findMatchingHit(entry, pronunciations[0]);
    if (hit) return [{ term, clipId: hit.clipId, startMs: hit.startMs, endMs: hit.endMs }];
    return audioUrl ? [{ term, audioUrl, isSynthetic: true }] : [];
  });
}
