export const CREATE_STORY_PROGRESS = `
CREATE TABLE story_progress (
  story_id TEXT PRIMARY KEY,
  completed INTEGER NOT NULL DEFAULT 0,
  quiz_score INTEGER,
  quiz_total INTEGER,
  vocab_known INTEGER NOT NULL DEFAULT 0,
  position_ms INTEGER NOT NULL DEFAULT 0,
  played_at_ms INTEGER NOT NULL DEFAULT 0
);
`;
