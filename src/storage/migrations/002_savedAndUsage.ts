export const CREATE_SAVED_AND_USAGE = `
CREATE TABLE bookmarks (
  id TEXT PRIMARY KEY,
  word TEXT NOT NULL,
  word_key TEXT NOT NULL,
  lang TEXT NOT NULL,
  ipa TEXT,
  created_at_ms INTEGER NOT NULL,
  UNIQUE (lang, word_key)
);
CREATE INDEX bookmarks_by_recency ON bookmarks (lang, created_at_ms);

CREATE TABLE playlists (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  is_looping INTEGER NOT NULL DEFAULT 0,
  position INTEGER NOT NULL,
  created_at_ms INTEGER NOT NULL
);

CREATE TABLE playlist_items (
  id TEXT PRIMARY KEY,
  playlist_id TEXT NOT NULL REFERENCES playlists (id) ON DELETE CASCADE,
  clip_id TEXT NOT NULL,
  term TEXT NOT NULL,
  lang TEXT NOT NULL,
  accent TEXT NOT NULL,
  thumbnail_url TEXT,
  start_ms INTEGER NOT NULL,
  end_ms INTEGER NOT NULL,
  position INTEGER NOT NULL,
  UNIQUE (playlist_id, clip_id, start_ms, end_ms)
);
CREATE INDEX playlist_items_by_position ON playlist_items (playlist_id, position);

CREATE TABLE usage_days (
  date TEXT PRIMARY KEY,
  searches INTEGER NOT NULL,
  stories_opened_json TEXT NOT NULL
);
`;
