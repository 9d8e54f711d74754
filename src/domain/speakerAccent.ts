import type { Accent } from "./languages";

/** A recording's accent is `none` outside English, and when it is unknown. */
export function getSpeakerAccent(accent: Accent | "none"): Accent | undefined {
  return accent === "none" ? undefined : accent;
}
