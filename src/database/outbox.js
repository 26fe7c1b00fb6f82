// An item says that this phone's version of a record holds something that the server's lacks.
import { IN_LIST, TABLES, parseRecord, readRecord } from './records.js';

/** A record that is already waiting keeps its place, and is tried again if it was refused. */
export const enqueue = async (tx, kind, items) => {
  await tx.run(
    `INSERT INTO outbox (kind, id, babyId, base)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET refusal = NULL`,
    [kind, JSON.stringify(items.map(({ id, babyId, base }) => [id, babyId, base]))],
  );
  tx.changed('outbox');
};

/** Queues every record, babies first, for a server that may have lost them. */
export const enqueueEverything = async (tx) => {
  for (const [kind, { table, home }] of Object.entries(TABLES)) {
    await tx.run(
      `INSERT INTO outbox (kind, id, babyId, restored) SELECT ?, id, ${home}, 1 FROM ${table}
       WHERE true ON CONFLICT DO UPDATE SET restored = 1, refusal = NULL`,
      [kind],
    );
  }
  tx.changed('outbox');
};

/** This phone's versions of those of the records that are waiting, by id. */
export const readWaiting = async (db, kind, ids) => {
  const rows = await db.all(
    `SELECT id, data FROM outbox CROSS JOIN ${TABLES[kind].table} USING (id)
     WHERE kind = ? AND outbox.id ${IN_LIST}`,
    [kind, JSON.stringify(ids)],
  );
  return new Map(rows.map(({ id, data }) => [id, parseRecord(kind, data)]));
};

/** The oldest items after `seq`, but for refused ones and those of the `blocked` babies. */
export const readNext = (db, { seq, blocked, limit }) =>
  db.all(
    `SELECT seq, kind, id, babyId, restored, base IS NULL AS isNew FROM outbox
     WHERE seq > ? AND refusal IS NULL AND coalesce(babyId, '') NOT ${IN_LIST}
     ORDER BY seq LIMIT ?`,
    [seq, JSON.stringify(blocked), limit],
  );

/** `{ base, restored }`, or null if the record is not waiting. */
export const readItem = async (db, { kind, id }) => {
  const [row] = await db.all('SELECT * FROM outbox WHERE id = ? AND kind = ?', [id, kind]);
  return row ? { base: JSON.parse(row.base), restored: row.restored } : null;
};

/** Stores `base` as the server's version, unless a newer one is stored: events can arrive late. */
export const setBase = (tx, kind, base) =>
  tx.run(
    "UPDATE outbox SET base = ? WHERE id = ? AND kind = ? AND coalesce(base ->> 'updatedAt', '') <= ?",
    [JSON.stringify(base), base.id, kind, base.updatedAt],
  );

export const dequeue = async (tx, kind, ids) => {
  if (ids.length === 0) return;
  await tx.run(`DELETE FROM outbox WHERE kind = ? AND id ${IN_LIST}`, [kind, JSON.stringify(ids)]);
  tx.changed('outbox');
};

export const setAside = async (tx, { kind, id }, refusal) => {
  await tx.run('UPDATE outbox SET refusal = ? WHERE id = ? AND kind = ?', [
    JSON.stringify(refusal),
    id,
    kind,
  ]);
  tx.changed('outbox');
};

/** Time mends an entry that was refused for being in the future, so it is tried again. */
export const releaseEarlyItems = (tx) =>
  tx.run(
    "UPDATE outbox SET refusal = NULL WHERE refusal IS NOT NULL AND refusal ->> 'code' = 'clock_ahead'",
  );

export const readRefused = async (db) => {
  const rows = await db.all('SELECT * FROM outbox WHERE refusal IS NOT NULL ORDER BY seq LIMIT 50');
  return Promise.all(
    rows.map(async ({ kind, id, refusal }) => ({
      kind,
      id,
      refusal: JSON.parse(refusal),
      record: await readRecord(db, { kind, id }),
    })),
  );
};

/** `pending` is all that the server lacks, photos and `refused` items included. */
export const countUnsent = async (db) => {
  const [counts] = await db.all(`SELECT
    (SELECT count(*) FROM outbox) + (SELECT count(*) FROM photoUploads) AS pending,
    (SELECT count(*) FROM outbox WHERE refusal IS NOT NULL) AS refused`);
  return counts;
};
