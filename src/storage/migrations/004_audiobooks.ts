export const CREATE_AUDIOBOOK_TABLES = `
CREATE TABLE chapter_cache (
  chapter_id TEXT PRIMARY KEY,
  file_name TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  state TEXT NOT NULL,
  last_played_at_ms INTEGER
);
`;
