import { CREATE_SETTINGS_AND_SEARCHES } from "./001_settingsAndSearches";
import { CREATE_SAVED_AND_USAGE } from "./002_savedAndUsage";
import { CREATE_STORY_PROGRESS } from "./003_storyProgress";
import { CREATE_AUDIOBOOK_TABLES } from "./004_audiobooks";

/** Append only: a released migration has already run on users' phones. */
export const MIGRATIONS = [
  CREATE_SETTINGS_AND_SEARCHES,
  CREATE_SAVED_AND_USAGE,
  CREATE_STORY_PROGRESS,
  CREATE_AUDIOBOOK_TABLES,
];
