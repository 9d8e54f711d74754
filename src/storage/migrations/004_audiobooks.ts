export const CREATE_AUDIOBOOK_TABLES = `
CREATE TABLE chapter_cache (
  chapter_id TEXT PRIMARY KEY,
  state TEXT NOT NULL CHECK (state IN ('downloading', 'cached', 'failed')),
  file_stem TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  last_played_at_ms INTEGER NOT NULL
);

CREATE TABLE chapter_progress (
  chapter_id TEXT PRIMARY KEY,
  position_ms INTEGER NOT NULL,
  is_finished INTEGER NOT NULL,
  played_at_ms INTEGER NOT NULL,
  quiz_correct_count INTEGER,
  quiz_question_count INTEGER
);

CREATE TABLE library_snapshot (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  books_json TEXT NOT NULL
);
`;
