/**
 * Migration N (from 1) upgrades the database to format version N. Never edit a released migration; append one. `body`
 * holds the record as JSON, and the other columns exist for indexing.
 */
export const MIGRATIONS = [
  `CREATE TABLE nights (
    id TEXT PRIMARY KEY, date TEXT NOT NULL, end_at TEXT NOT NULL, updated_at TEXT NOT NULL, body TEXT NOT NULL
  );
  CREATE INDEX nights_by_end ON nights (end_at, id);
  CREATE INDEX nights_by_date ON nights (date);
  CREATE INDEX night_versions ON nights (id, updated_at);
  CREATE TABLE night_epochs (night_id TEXT PRIMARY KEY REFERENCES nights ON DELETE CASCADE, body TEXT NOT NULL);

  CREATE TABLE open_nights (id TEXT PRIMARY KEY, body TEXT NOT NULL);
  CREATE TABLE open_epochs (
    night_id TEXT NOT NULL REFERENCES open_nights ON DELETE CASCADE, epoch_index INTEGER NOT NULL, body TEXT NOT NULL,
    PRIMARY KEY (night_id, epoch_index)
  ) WITHOUT ROWID;

  CREATE TABLE readings (id TEXT PRIMARY KEY, taken_at TEXT NOT NULL, updated_at TEXT NOT NULL, body TEXT NOT NULL);
  CREATE INDEX readings_by_time ON readings (taken_at, id);
  CREATE INDEX reading_versions ON readings (id, updated_at);

  CREATE TABLE deletions (id TEXT PRIMARY KEY, updated_at TEXT NOT NULL, body TEXT NOT NULL);
  CREATE TABLE backup_marks (id TEXT PRIMARY KEY, updated_at TEXT NOT NULL, backup_id TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE health_marks (id TEXT PRIMARY KEY, kind TEXT NOT NULL, state TEXT NOT NULL) WITHOUT ROWID;
  CREATE INDEX health_marks_by_state ON health_marks (state);

  CREATE TABLE feedback (id TEXT PRIMARY KEY, text TEXT NOT NULL, sent_at TEXT)`
]
