import { selectRecords } from './records.js';

/** A baby's notebook in no order, or with a `babyId` of null the account's private pages. */
export const readNotebook = (db, { babyId }) =>
  selectRecords(db, 'notebookRecord', 'WHERE babyId IS ? AND deleted = 0', [babyId]);
