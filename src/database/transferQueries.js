import { toInstant } from '@cradlenote/core/time.js';
import { TABLES, selectRecords } from './records.js';

const PAGE_SIZE = 1000;

/** Hands each page of a baby's entries to `onPage`, oldest first. */
export const eachEntryPage = async (db, babyId, onPage) => {
  const pageAfter = ({ startAt, id }) =>
    selectRecords(
      db,
      'entry',
      'WHERE babyId = ? AND deleted = 0 AND (startAt, id) > (?, ?) ORDER BY startAt, id LIMIT ?',
      [babyId, startAt, id, PAGE_SIZE],
    );
  let page = await pageAfter({ startAt: '', id: '' });
  for (; page.length > 0; page = await pageAfter(page.at(-1))) await onPage(page);
};

/** Returns the fields that identify an event, for the live entries that start in [from, to). */
export const readEntryIdentities = (db, { babyId, from, to }) =>
  db.all(
    `SELECT id, type, startAt, data ->> 'medicineName' AS medicineName, data ->> 'note' AS note
     FROM entries WHERE babyId = ? AND deleted = 0 AND startAt >= ? AND startAt < ?`,
    [babyId, toInstant(from), toInstant(to)],
  );

export const readImportedIds = async (db, kind, importId) => {
  const sql = `SELECT id FROM ${TABLES[kind].table} WHERE deleted = 0 AND data ->> 'importId' = ?`;
  return (await db.all(sql, [importId])).map(({ id }) => id);
};
