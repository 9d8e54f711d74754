import type { Clip, Guide, GuideEntry, GuidePronunciation } from "@/data/generated";
import { createClip, createHit } from "@/testing/clipFactory";

function createPronunciation(term: string, accent: "US" | "UK", ipa: string): GuidePronunciation {
  const audioUrl = `http://127.0.0.1:0/media/${term}-${accent}.m4a`;
  return { accent, ipa, respelling: `${term} in ${accent}`, audioUrl };
}

/** `clips` are the overrides of each clip. Only the term `schedule` occurs in them. */
export function createEntry(term: string, clips: Partial<Clip>[] = []): GuideEntry {
  const mainPronunciation = createPronunciation(term, "US", "ˈskɛdʒul");
  const { ipa, respelling, audioUrl } = mainPronunciation;
  const hits = clips.map((overrides, index) => createHit(createClip(`c${index}`, overrides), term));
  return {
    term,
    ipa,
    respelling,
    audioUrl,
    pronunciations: [mainPronunciation, createPronunciation(term, "UK", "ˈʃɛdjuːl")],
    tips: `A tip for ${term}.`,
    mistakes: [`A mistake in ${term}`],
    clipIds: hits.map((hit) => hit.clipId),
    hits,
  };
}

export function createGuide(entries: GuideEntry[]): Guide {
  return { id: "work", lang: "en", topic: "At work", topicKey: "", entries };
}
