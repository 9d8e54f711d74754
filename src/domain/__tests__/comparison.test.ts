import { findSpeechRange, getRecordingLimitMs, resampleLevels } from "../comparison";

function createSamples(levelsDb: number[]) {
  return levelsDb.map((levelDb, index) => ({ timeMs: index * 1000, levelDb }));
}

function getLimitMs(durationMs: number) {
  const clip = { videoUrl: "", isSynthetic: false, accent: "none" } as const;
  const bestHit = { startMs: 0, endMs: durationMs, clip };
  return getRecordingLimitMs({ word: "text", lang: "en", bestHit });
}

test("the recording limit scales with the reference, within bounds", () => {
  expect([500, 5000, 50_000].map(getLimitMs)).toEqual([8000, 15_000, 60_000]);
});

test("silence is trimmed at both ends but not in the middle", () => {
  const samples = createSamples([-60, -60, -15, -60, -20, -60]);
  expect(findSpeechRange(samples)).toEqual({ startMs: 1650, endMs: 4350 });
});

test.each([[[]], [[-160, -70]]])("the levels %j hold no speech", (levelsDb) => {
  expect(findSpeechRange(createSamples(levelsDb))).toBeNull();
});

test("resampling keeps each share's peak", () => {
  expect(resampleLevels(createSamples([-40, -10, -30, -50]), 2)).toEqual([-10, -30]);
});
