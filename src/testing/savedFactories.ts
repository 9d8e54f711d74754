import type { Bookmark } from "@/storage/bookmarkRepository";
import type { Database } from "@/storage/database";
import type { PlaylistClip } from "@/storage/playlistItemRepository";
import { createPlaylist } from "@/storage/playlistRepository";

export function buildBookmark(word: string, overrides: Partial<Bookmark> = {}): Bookmark {
  return { id: `id-${word}`, word, lang: "en", ipa: "wɜːd", createdAtMs: 0, ...overrides };
}

export function buildPlaylistClip(term: string): PlaylistClip {
  return {
    clipId: `clip-${term}`,
    term,
    lang: "en",
    accent: "US",
    thumbnailUrl: null,
    startMs: 500,
    endMs: 900,
  };
}

/** The playlist's id is its name. */
export function insertPlaylist(database: Database, name: string, terms: string[] = []) {
  return createPlaylist(database, {
    id: name,
    name,
    createdAtMs: 0,
    clips: terms.map(buildPlaylistClip),
  });
}
