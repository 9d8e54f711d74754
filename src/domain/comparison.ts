import type { TimeRange } from "./transcript";
import type { SpokenTerm } from "./wordAudio";

/** The word or sentence that the user imitates. `word` holds its text. */
export type ComparisonTarget = SpokenTerm & { ipa?: string };

export type LevelSample = { timeMs: number; levelDb: number };

const MIN_RECORDING_LIMIT_MS = 8000;
const MAX_RECORDING_LIMIT_MS = 60_000;
/** A learner speaks more slowly than the reference, and needs time to start. */
const RECORDING_LIMIT_RATIO = 3;

/** A recording whose peak is below this level holds no speech. */
const SILENCE_DB = -50;
const METER_PEAK_DB = -10;
/** Samples within this distance of the peak count as speech. */
const SPEECH_DYNAMIC_RANGE_DB = 25;
/** Keeps a quiet first or last sound, such as /f/, that the threshold misses. */
const SPEECH_MARGIN_MS = 350;

export function getRecordingLimitMs({ bestHit }: ComparisonTarget): number {
  const scaledMs = bestHit ? (bestHit.endMs - bestHit.startMs) * RECORDING_LIMIT_RATIO : 0;
  return Math.min(Math.max(scaledMs, MIN_RECORDING_LIMIT_MS), MAX_RECORDING_LIMIT_MS);
}

/** Returns the recording without its leading and trailing silence, or `null` if it is silent. */
export function findSpeechRange(samples: LevelSample[]): TimeRange | null {
  const peakDb = Math.max(...samples.map(({ levelDb }) => levelDb));
  if (peakDb < SILENCE_DB) return null;
  const speechTimesMs = samples
    .filter(({ levelDb }) => levelDb >= peakDb - SPEECH_DYNAMIC_RANGE_DB)
    .map(({ timeMs }) => timeMs);
  return {
    startMs: Math.max(0, Math.min(...speechTimesMs) - SPEECH_MARGIN_MS),
    endMs: Math.max(...speechTimesMs) + SPEECH_MARGIN_MS,
  };
}

/** Maps a level in dBFS to a bar height from 0 to 1. */
export function getMeterFraction(levelDb: number): number {
  return Math.min(Math.max((levelDb - SILENCE_DB) / (METER_PEAK_DB - SILENCE_DB), 0), 1);
}

/** Returns `barCount` levels, each the peak of an equal share of `samples`. */
export function resampleLevels(samples: LevelSample[], barCount: number): number[] {
  const samplesPerBar = samples.length / barCount;
  return Array.from({ length: barCount }, (_, barIndex) => {
    const barSamples = samples.slice(
      Math.floor(barIndex * samplesPerBar),
      Math.ceil((barIndex + 1) * samplesPerBar),
    );
    return Math.max(...barSamples.map(({ levelDb }) => levelDb));
  });
}
