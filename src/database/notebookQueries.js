import { toRecord } from './rows.js';

const toNotebookRecord = toRecord('notebookRecord');

/** A baby's notebook in no order, or with null the account's private pages. */
export const notebookRecords = async (db, babyId) => {
  const rows = await db.all('SELECT data FROM notebook WHERE baby_id IS ? AND deleted = 0', [
    babyId,
  ]);
  return rows.map(toNotebookRecord);
};

export const notebookRecordById = async (db, id) => {
  const row = await db.first('SELECT data FROM notebook WHERE id = ?', [id]);
  return row ? toNotebookRecord(row) : null;
};
