export const CREATE_SETTINGS_AND_SEARCHES = `
CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  json_value TEXT NOT NULL
);

CREATE TABLE recent_searches (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  term TEXT NOT NULL,
  term_key TEXT NOT NULL,
  lang TEXT NOT NULL,
  accent TEXT NOT NULL,
  UNIQUE (lang, term_key)
);
`;
