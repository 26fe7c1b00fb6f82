import { BLANK_BABY, checkBaby } from './validation/baby.js';
import { BLANK_DIARY_DAY, checkDiaryDay } from './validation/diaryDay.js';
import { BLANK_ENTRY, checkEntry } from './validation/entry.js';
import { BLANK_NOTEBOOK_RECORD, checkNotebookRecord } from './validation/notebookRecord.js';

/**
 * The kinds of record that sync.
 *
 * - `blank` holds every field that a parent can change, as a new record starts.
 * - Fields that go `together` mean nothing apart, so a merge takes them from one version.
 * - `interlocked` fields are merged one by one, unless the result would be invalid.
 * - With `sharedIds`, two phones can each make the same record.
 * - `path` takes its writes, `collection` is its list in a pull, and `event` carries it live.
 *   A kind without an event is announced by `changes:available`.
 */
export const KINDS = {
  baby: {
    blank: BLANK_BABY,
    check: checkBaby,
    together: [],
    interlocked: ['birthDate', 'dueDate'],
    path: '/babies',
  },
  entry: {
    blank: BLANK_ENTRY,
    check: checkEntry,
    together: [
      ['medicineName', 'medicineCode'],
      ['doseAmount', 'doseUnit'],
    ],
    interlocked: ['type', 'startAt', 'endAt'],
    path: '/entries',
    collection: 'entries',
    event: 'entry:changed',
  },
  diaryDay: {
    blank: BLANK_DIARY_DAY,
    check: checkDiaryDay,
    together: [Object.keys(BLANK_DIARY_DAY)],
    interlocked: [],
    sharedIds: true,
    path: '/diary',
    collection: 'diaryDays',
    event: 'diary:changed',
  },
  notebookRecord: {
    blank: BLANK_NOTEBOOK_RECORD,
    check: checkNotebookRecord,
    together: [['systolic', 'diastolic']],
    interlocked: [],
    sharedIds: true,
    path: '/notebook',
    collection: 'notebook',
  },
};

/** The kinds that a baby has many of. */
export const COLLECTED_KINDS = Object.keys(KINDS).filter((kind) => KINDS[kind].collection);

export const BATCH_SIZE = 500;
