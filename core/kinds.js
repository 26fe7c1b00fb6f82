import { BLANK_BABY, checkBaby } from './validation/baby.js';
import { BLANK_DIARY_DAY, checkDiaryDay } from './validation/diaryDay.js';
import { BLANK_ENTRY, checkEntry } from './validation/entry.js';
import { BLANK_NOTEBOOK_RECORD, checkNotebookRecord } from './validation/notebookRecord.js';

/**
 * The kinds of record that sync. `blank` holds every field that a parent can change, as a new
 * record starts. `path` takes its writes, `collection` is its list in a pull, and `event` carries
 * it live. A kind without an event is announced by `changes:available`.
 */
export const KINDS = {
  baby: { blank: BLANK_BABY, check: checkBaby, path: '/babies' },
  entry: {
    blank: BLANK_ENTRY,
    check: checkEntry,
    path: '/entries',
    collection: 'entries',
    event: 'entry:changed',
  },
  diaryDay: {
    blank: BLANK_DIARY_DAY,
    check: checkDiaryDay,
    path: '/diary',
    collection: 'diaryDays',
    event: 'diary:changed',
  },
  notebookRecord: {
    blank: BLANK_NOTEBOOK_RECORD,
    check: checkNotebookRecord,
    path: '/notebook',
    collection: 'notebook',
  },
};

export const BATCH_SIZE = 500;
