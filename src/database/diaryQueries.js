import { selectRecords } from './records.js';

/** A baby's diary, newest first: all of it, or the last `limit` days. */
export const readDiary = (db, { babyId, limit = -1 }) =>
  selectRecords(db, 'diaryDay', 'WHERE babyId = ? AND deleted = 0 ORDER BY date DESC LIMIT ?', [
    babyId,
    limit,
  ]);
