import type { GuideEntry, GuidePronunciation, Hit } from "@/data/generated";
import { createQueueItem } from "@/domain/drill";
import type { TargetLanguage } from "@/domain/languages";
import type { QueueItem } from "@/domain/queuePlan";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import { matchesTranscription, type SpokenTerm } from "@/domain/wordAudio";

/** A speaker of the other accent would contradict the IPA on screen. */
function findMatchingHit(entry: GuideEntry, accent: GuidePronunciation["accent"]): Hit | undefined {
  return entry.hits.find((hit) => matchesTranscription(hit, accent));
}

/** A real speaker comes first, but the entry's own audio is clearer than a synthetic clip. */
export function createSpokenTerm(
  entry: GuideEntry,
  pronunciation: GuidePronunciation,
  lang: TargetLanguage,
): SpokenTerm {
  const { accent, audioUrl } = pronunciation;
  const hit = findMatchingHit(entry, accent);
  return {
    word: entry.term,
    lang,
    accent: getSpeakerAccent(accent),
    bestHit: hit?.clip.isSynthetic && audioUrl ? null : hit,
    audioUrl,
  };
}

/** Each entry plays in the accent of its first pronunciation. */
export function createQueueItems(entries: GuideEntry[], lang: TargetLanguage): QueueItem[] {
  return entries.map((entry) => {
    const accent = entry.pronunciations[0]?.accent ?? "none";
    const bestHit = findMatchingHit(entry, accent) ?? null;
    return createQueueItem({ ...entry, bestHit }, lang, getSpeakerAccent(accent));
  });
}
