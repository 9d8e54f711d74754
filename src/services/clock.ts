import { formatLocalDate } from "@/domain/localDate";

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
  /** Local time minus UTC, at this moment: 60 in Paris in winter. */
  getUtcOffsetMinutes(): number;
};

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};

/** Returns today's date on the phone, as YYYY-MM-DD. */
export function getLocalDate(clock: Clock): string {
  return formatLocalDate(clock.getNowMs(), clock.getUtcOffsetMinutes());
}
