import { selectRecords } from './records.js';

export const readBabies = (db) => selectRecords(db, 'baby', 'ORDER BY rowid');
