import { KINDS } from '@cradlenote/core/kinds.js';

const SHARED = ['id', 'babyId', 'deleted', 'updatedAt'];

/** A record is kept whole in `data`. The fields that queries need are also its columns. */
export const TABLES = {
  baby: { table: 'babies', columns: ['id', 'updatedAt'], home: 'id' },
  entry: { table: 'entries', columns: [...SHARED, 'type', 'startAt'], home: 'babyId' },
  diaryDay: { table: 'diaryDays', columns: [...SHARED, 'date'], home: 'babyId' },
  notebookRecord: { table: 'notebookRecords', columns: [...SHARED, 'sort'], home: 'babyId' },
};

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

const withoutNulls = (record) => {
  const compact = {};
  for (const field in record) if (record[field] !== null) compact[field] = record[field];
  return compact;
};

export const parseRecord = (kind, data) => ({
  ...(kind === 'notebookRecord' && { babyId: null }),
  ...KINDS[kind].blank,
  ...JSON.parse(data),
});

/** The records that `clauses`, the SQL after the table's name, select. */
export const selectRecords = async (db, kind, clauses, params) => {
  const rows = await db.all(`SELECT data FROM ${TABLES[kind].table} ${clauses}`, params);
  return rows.map(({ data }) => parseRecord(kind, data));
};

/** A map by id, deleted records included. */
export const readRecords = async (db, kind, ids) => {
  const records = await selectRecords(db, kind, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
  return new Map(records.map((record) => [record.id, record]));
};

export const readRecord = async (db, { kind, id }) =>
  (await readRecords(db, kind, [id])).get(id) ?? null;

/** One statement stores them all, which is many times faster than one each. */
export const putRecords = async (tx, kind, records, { onlyIfNewer = false } = {}) => {
  if (records.length === 0) return;
  const { table, columns } = TABLES[kind];
  const updated = [...columns.slice(1), 'data'];
  const { changes } = await tx.run(
    `INSERT INTO ${table} (${columns}, data)
     SELECT ${columns.map((column) => `value ->> '${column}'`)}, value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updated.map((column) => `${column} = excluded.${column}`)}
     ${onlyIfNewer ? 'WHERE excluded.updatedAt > updatedAt' : ''}`,
    [JSON.stringify(records.map(withoutNulls))],
  );
  if (changes > 0) tx.changed(kind);
};

export const removeRecord = async (tx, { kind, id }) => {
  await tx.run(`DELETE FROM ${TABLES[kind].table} WHERE id = ?`, [id]);
  tx.changed(kind);
};

export const replaceUserId = async (tx, oldId, newId) => {
  const places = [
    ...Object.values(TABLES).map(({ table }) => [table, 'data']),
    ['deviceState', 'value'],
  ];
  for (const [table, column] of places) {
    await tx.run(`UPDATE ${table} SET ${column} = replace(${column}, ?, ?)`, [oldId, newId]);
  }
};

/** Removes everything that this phone holds about a baby. */
export const clearBaby = async (tx, babyId) => {
  for (const [kind, { table, home }] of Object.entries(TABLES)) {
    await tx.run(`DELETE FROM ${table} WHERE ${home} = ?`, [babyId]);
    tx.changed(kind);
  }
  for (const table of ['outbox', 'photoUploads', 'deviceState']) {
    await tx.run(`DELETE FROM ${table} WHERE babyId = ?`, [babyId]);
  }
  tx.changed('outbox');
};
