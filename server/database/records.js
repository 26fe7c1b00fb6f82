import { KINDS } from '@cradlenote/core/kinds.js';
import { listTicks } from './clock.js';
import { runPrepared } from './prepared.js';

// Columns have the API's names, so a row is a record.
export const RECORD_TABLES = {
  entry: 'entries',
  diaryDay: 'diaryDays',
  notebookRecord: 'notebookRecords',
};

// Expands a JSON array into rows. Their `syncedAt` values are the ticks that end at `lock.clock`.
const NEW_ROWS_SQL = `
  SELECT record.*
  FROM lock,
    jsonb_array_elements(?) WITH ORDINALITY AS input(fields, ordinal),
    jsonb_build_object('syncedAt', lock.clock - (? - input.ordinal) * interval '1 ms') AS tick,
    jsonb_populate_record(NULL::??, input.fields || tick) AS record
  WHERE lock.clock IS NOT NULL`;

/**
 * Runs `lockQuery` and inserts `records` in one statement, so the lock spans no round trip.
 * `lockQuery` must advance a sync clock by one tick a record, and return it as `clock`.
 * Returns each record's `syncedAt`, with null for one that conflicts with a stored record.
 * Returns null and inserts nothing if `lockQuery` returns no clock.
 */
export const insertNew = async (db, kind, records, lockQuery) => {
  const table = RECORD_TABLES[kind];
  const newRows = db.raw(NEW_ROWS_SQL, [JSON.stringify(records), records.length, table]);
  const query = db
    .with('lock', lockQuery)
    .with('inserted', db(table).insert(newRows, ['syncedAt']).onConflict().ignore())
    .from('lock')
    .leftJoin('inserted', db.raw('true'))
    .whereNotNull('clock');
  const rows = await runPrepared(db, query);
  if (rows.length === 0) return null;

  const usedTicks = new Set(rows.map(({ syncedAt }) => syncedAt));
  const ticks = listTicks(rows[0].clock, records.length);
  return ticks.map((tick) => (usedTicks.has(tick) ? tick : null));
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
  const table = RECORD_TABLES[kind];
  const rowsSql = 'SELECT * FROM json_populate_recordset(NULL::??, ?)';
  await db(table)
    .insert(db.raw(rowsSql, [table, JSON.stringify(records)]))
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
