import { getPoseAt } from "../keyframes";
import { buildTrack, distributeRange, findRangeIndex } from "../timeline";
import { getPhoneme, getPose } from "./inventory";

const RANGES = [
  { startMs: 1000, endMs: 1100 },
  { startMs: 1100, endMs: 1300 },
];
const track = buildTrack(getPose("ə"), [getPhoneme("m"), getPhoneme("aɪ")], RANGES);

it("holds the initial pose before the word", () => {
  expect(getPoseAt(track, 0)).toEqual(getPose("ə"));
});

it("reaches a phoneme's pose in the middle of its range", () => {
  expect(getPoseAt(track, 1050)).toEqual(getPose("m"));
});

it("moves through both poses of a diphthong", () => {
  expect([getPoseAt(track, 1150), getPoseAt(track, 1300)]).toEqual([getPose("a"), getPose("ɪ")]);
});

it("moves the jaw without a jump", () => {
  const openings = Array.from({ length: 500 }, (_, ms) => getPoseAt(track, 850 + ms).jawOpening);
  const steps = openings.slice(1).map((opening, index) => Math.abs(opening - openings[index]!));
  expect(Math.max(...steps)).toBeLessThan(0.03);
});

it("breaks the contact in the middle of a trill", () => {
  const trill = buildTrack(getPose("ə"), [getPhoneme("r")], [{ startMs: 0, endMs: 90 }]);
  expect([15, 45, 75].map((ms) => getPoseAt(trill, ms).tongue)).toEqual(
    ["r", "z", "r"].map((symbol) => getPose(symbol).tongue),
  );
});

it("divides a range in proportion to typical durations", () => {
  const phonemes = [getPhoneme("m", 50), getPhoneme("aɪ", 100)];
  expect(distributeRange(phonemes, { startMs: 1000, endMs: 1300 })).toEqual(RANGES);
});

it("clamps the range index outside the word", () => {
  expect([0, 1099, 1100, 9000].map((ms) => findRangeIndex(RANGES, ms))).toEqual([0, 0, 1, 1]);
});
