export const MAX_PLAYLIST_NAME_LENGTH = 60;

export function normalizePlaylistName(input: string): string {
  return input.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Length is in code points, as SQLite's `length()` counts it. */
export function findPlaylistNameError(input: string): "empty" | "tooLong" | null {
  const length = [...normalizePlaylistName(input)].length;
  if (length === 0) {
    return "empty";
  }
  return length > MAX_PLAYLIST_NAME_LENGTH ? "tooLong" : null;
}
