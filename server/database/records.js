import { KINDS } from '@cradlenote/core/kinds.js';

// Columns have the API's names, so a row is a record.
export const RECORD_TABLES = {
  entry: 'entries',
  diaryDay: 'diaryDays',
  notebookRecord: 'notebookRecords',
};

/** One JSON parameter carries any number of records. */
const insert = (db, kind, records) => {
  const table = RECORD_TABLES[kind];
  const rows = 'SELECT * FROM json_populate_recordset(NULL::??, ?)';
  return db(table).insert(db.raw(rows, [table, JSON.stringify(records)]));
};

/** Stores those of the records that meet no stored one, and gives the set of their `syncedAt`. */
export const insertNew = async (db, kind, records) => {
  const added = await insert(db, kind, records).onConflict().ignore().returning('syncedAt');
  return new Set(added.map(({ syncedAt }) => syncedAt));
};

/** The stored versions of records of one baby or user. */
export const findRivals = (db, kind, records) => {
  const each = (field) => records.map((record) => record[field]);
  const table = db(RECORD_TABLES[kind]);
  return kind === 'diaryDay'
    ? table.where({ babyId: records[0].babyId }).whereIn('date', each('date'))
    : table.whereIn('id', each('id'));
};

export const replace = async (db, kind, records) => {
  if (records.length === 0) return;
  await insert(db, kind, records)
    .onConflict('id')
    .merge([
      ...Object.keys(KINDS[kind].blank),
      ...['fieldStamps', 'updatedAt', 'updatedBy', 'syncedAt'],
      ...(kind === 'diaryDay' ? ['otherVersions'] : []),
    ]);
};

/** `home` is `{ babyId }`, or `{ ownerId }` for private pages. */
export const between = (db, kind, { home, since = '-infinity', until }, limit) =>
  db(RECORD_TABLES[kind])
    .where(home)
    .where('syncedAt', '>', since)
    .where('syncedAt', '<=', until)
    .orderBy('syncedAt')
    .limit(limit);
