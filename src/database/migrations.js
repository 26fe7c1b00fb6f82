const recordTable = (name, columns) => `
  CREATE TABLE ${name} (
    id TEXT PRIMARY KEY, babyId TEXT, ${columns},
    deleted INTEGER NOT NULL, updatedAt TEXT NOT NULL, data TEXT NOT NULL
  );`;

/** A database at `user_version` n has had the first n. A released one never changes. */
export const MIGRATIONS = [
  `
  CREATE TABLE babies (id TEXT PRIMARY KEY, updatedAt TEXT NOT NULL, data TEXT NOT NULL);

  ${recordTable('entries', 'type TEXT NOT NULL, startAt TEXT NOT NULL')}
  CREATE INDEX entriesByTime ON entries (babyId, startAt) WHERE deleted = 0;
  CREATE INDEX entriesByType ON entries (babyId, type, startAt) WHERE deleted = 0;
  -- A covering index: measurements are sparse, so each would otherwise cost a page read.
  CREATE INDEX measurements ON entries (babyId, type, startAt, id, deleted, data)
    WHERE deleted = 0 AND type IN ('weight', 'height', 'head');
  CREATE INDEX openSleeps ON entries (babyId, startAt)
    WHERE deleted = 0 AND type = 'sleep' AND data ->> 'endAt' IS NULL;

  ${recordTable('diaryDays', 'date TEXT NOT NULL')}
  CREATE INDEX diaryByDate ON diaryDays (babyId, date) WHERE deleted = 0;

  ${recordTable('notebookRecords', 'sort TEXT NOT NULL')}

  -- base is the server's version as last seen, and refusal is why the server will not take ours.
  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT, kind TEXT NOT NULL, id TEXT NOT NULL, babyId TEXT,
    base TEXT, restored INTEGER NOT NULL DEFAULT 0, refusal TEXT, UNIQUE (id, kind)
  );
  CREATE INDEX refusedItems ON outbox (seq) WHERE refusal IS NOT NULL;

  CREATE TABLE photoUploads (
    id TEXT PRIMARY KEY, babyId TEXT NOT NULL, failures INTEGER NOT NULL DEFAULT 0
  );

  -- What only this phone keeps: cursors, timers, drafts. A babyId of '' means the account.
  CREATE TABLE deviceState (babyId TEXT, key TEXT, value TEXT NOT NULL, PRIMARY KEY (babyId, key));
  `,
];
