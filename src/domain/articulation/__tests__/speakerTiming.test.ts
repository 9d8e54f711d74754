import fc from "fast-check";

import { findSpokenVariantIndex, getSpeakerRanges } from "../speakerTiming";
import { getPhoneme } from "./inventory";

const toPhonemes = (symbols: string) => [...symbols].map((symbol) => getPhoneme(symbol));
const toSpoken = (symbols: string) =>
  [...symbols].map((symbol, index) => ({ symbol, startMs: index * 100, endMs: index * 100 + 100 }));

function getBoundaries(expected: string, spoken: string) {
  const wordRange = { startMs: 0, endMs: Math.max(1, spoken.length) * 100 };
  const ranges = getSpeakerRanges(toPhonemes(expected), toSpoken(spoken), wordRange);
  return ranges.flatMap(({ startMs, endMs }) => [startMs, endMs]);
}

it("takes the speaker's timing, not the typical durations", () => {
  const spoken = [
    { symbol: "s", startMs: 10, endMs: 40 },
    { symbol: "i", startMs: 40, endMs: 400 },
  ];
  expect(getSpeakerRanges(toPhonemes("si"), spoken, { startMs: 10, endMs: 400 })).toEqual([
    { startMs: 10, endMs: 40 },
    { startMs: 40, endMs: 400 },
  ]);
});

it("gives a substituted phoneme the time of its substitute", () => {
  expect(getBoundaries("kæt", "kɑt")).toEqual([0, 100, 100, 200, 200, 300]);
});

it("skips a phoneme that only the speaker says", () => {
  expect(getBoundaries("nu", "nju")).toEqual([0, 100, 200, 300]);
});

it("uses typical durations when the recording has no phoneme timings", () => {
  expect(getBoundaries("nu", "")).toEqual([0, 50, 50, 100]);
});

it("returns one ordered range for each phoneme", () => {
  const word = fc.string({ unit: fc.constantFrom(..."ptkaiu"), maxLength: 8 });
  const property = fc.property(word, word, (expected, spoken) => {
    const boundaries = getBoundaries(expected, spoken).map(Math.round);
    expect(boundaries).toHaveLength(expected.length * 2);
    expect(boundaries).toEqual([...boundaries].sort((left, right) => left - right));
  });
  fc.assert(property, { seed: 1 });
});

it("finds the variant that the speaker says", () => {
  const variants = [{ phonemes: toPhonemes("ɹɛd") }, { phonemes: toPhonemes("ɹid") }];
  expect(findSpokenVariantIndex(variants, toSpoken("ɹid"))).toBe(1);
});
