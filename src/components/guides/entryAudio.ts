import type { GuideEntry, GuidePronunciation, Hit } from "@/data/generated";
import type { Accent, TargetLanguage } from "@/domain/languages";
import type { QueueItem } from "@/domain/queuePlan";
import { getSpeechLocale, matchesTranscription, type SpokenTerm } from "@/domain/wordAudio";

function getAccent(pronunciation?: GuidePronunciation): Accent | undefined {
  return pronunciation?.accent === "none" ? undefined : pronunciation?.accent;
}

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
  const { audioUrl } = pronunciation;
  const hit = findMatchingHit(entry, pronunciation);
  return {
    word: entry.term,
    lang,
    accent: getAccent(pronunciation),
    bestHit: hit?.clip.isSynthetic && audioUrl ? null : hit,
    audioUrl,
  };
}

/** Each entry plays from a clip, else from its own audio, else in the phone's voice. */
export function createQueueItems(entries: GuideEntry[], lang: TargetLanguage): QueueItem[] {
  return entries.map((entry) => {
    const { term, audioUrl, pronunciations } = entry;
    const hit = findMatchingHit(entry, pronunciations[0]);
    if (hit) return { term, clipId: hit.clipId, startMs: hit.startMs, endMs: hit.endMs };
    if (audioUrl) return { term, audioUrl, isSynthetic: true };
    return { term, locale: getSpeechLocale(lang, getAccent(pronunciations[0])) };
  });
}
