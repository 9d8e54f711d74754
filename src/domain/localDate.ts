import { MS_PER_MINUTE } from "./timeUnits";

/** Returns the calendar date, as YYYY-MM-DD, in the time zone with the given offset. */
export function formatLocalDate(nowMs: number, utcOffsetMinutes: number): string {
  return new Date(nowMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 10);
}
