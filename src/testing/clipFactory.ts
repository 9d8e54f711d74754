import type { Clip, Hit, SearchPage } from "@/data/generated";
import { createTranscript } from "@/domain/__tests__/transcriptFactory";
import { findTermTokens } from "@/domain/termMatching";

const DEFAULT_SENTENCES = ["Good news today.", "We are ahead of schedule.", "Well done."];

export function createClip(id: string, overrides: Partial<Clip> = {}): Clip {
  return {
    id,
    lang: "en",
    accent: "UK",
    videoUrl: `http://127.0.0.1:0/media/${id}.mp4`,
    thumbnailUrl: `http://127.0.0.1:0/media/${id}.jpg`,
    durationMs: 8000,
    hasVideo: true,
    verified: true,
    isSynthetic: false,
    transcript: createTranscript(DEFAULT_SENTENCES),
    source: {
      id,
      offsetMs: 0,
      title: `Talk ${id}`,
      speaker: "",
      license: "CC0-1.0",
      attribution: "",
      url: "",
    },
    ...overrides,
  };
}

/** Returns the hit on the first occurrence of the one-word `term` in `clip`. */
export function createHit(clip: Clip, term = "schedule"): Hit {
  const [token] = findTermTokens(clip.transcript, term);
  if (!token) throw new Error(`term ${term} does not occur in clip ${clip.id}`);
  return {
    clipId: clip.id,
    term,
    startMs: token.startMs,
    endMs: token.endMs,
    tokenIndex: clip.transcript.flatMap((segment) => segment.tokens).indexOf(token),
    tokenCount: 1,
    isVerified: true,
    phonemes: [],
    clip,
  };
}

export function createSearchPage(hits: Hit[], page = 1, pageSize = 10): SearchPage {
  return {
    count: hits.length,
    isCountCapped: false,
    next: page * pageSize < hits.length ? `http://127.0.0.1:0/search?page=${page + 1}` : null,
    previous: null,
    otherAccents: [],
    results: hits.slice((page - 1) * pageSize, page * pageSize),
  };
}
