import { createQueueItems, createSpokenTerm } from "../entryAudio";
import { createEntry } from "./guideFactory";

describe("createSpokenTerm", () => {
  it("takes the real speaker of the pronunciation's accent", () => {
    const entry = createEntry("schedule", [{ accent: "US" }, { accent: "AU" }]);
    expect(createSpokenTerm(entry, entry.pronunciations[1]!, "en").bestHit).toBe(entry.hits[1]);
  });

  it("prefers the entry's audio to a synthetic clip", () => {
    const entry = createEntry("schedule", [{ accent: "US", isSynthetic: true }]);
    expect(createSpokenTerm(entry, entry.pronunciations[0]!, "en")).toMatchObject({
      bestHit: null,
      audioUrl: entry.audioUrl,
    });
  });
});

describe("createQueueItems", () => {
  it("plays an entry from its clip", () => {
    const entry = createEntry("schedule", [{ accent: "US" }]);
    const { clipId, startMs, endMs } = entry.hits[0]!;
    expect(createQueueItems([entry], "en")).toEqual([{ term: "schedule", clipId, startMs, endMs }]);
  });

  it("plays the synthetic audio when every clip has the other accent", () => {
    const entry = createEntry("schedule", [{ accent: "UK" }]);
    expect(createQueueItems([entry], "en")).toEqual([
      { term: "schedule", audioUrl: entry.audioUrl, isSynthetic: true },
    ]);
  });

  it("uses the phone's voice for an entry that has neither", () => {
    expect(createQueueItems([{ ...createEntry("cache"), audioUrl: null }], "en")).toEqual([
      { term: "cache", locale: "en-US" },
    ]);
  });
});
