import { diaryDayId } from '../diary.js';
import { derivedId, toTimeOrderedId } from '../ids.js';
import { RECORD_TYPES } from '../recordTypes.js';
import { replaceUnstorable } from '../text.js';
import { MINUTE, toInstant } from '../time.js';
import { FUTURE_LIMIT_MS } from '../validation/check.js';
import { NOTE_LENGTH, checkEntry } from '../validation/entry.js';
import { checkNotebookRecord } from '../validation/notebookRecord.js';
import { LeftOut, joinNotes } from './values.js';

const LATEST_MOMENT = Date.UTC(2199, 0);

const IDENTIFYING = [
  'amountMl',
  'sideLeftSec',
  'sideRightSec',
  'tempC',
  'heightCm',
  'weightKg',
  'headCm',
  'medicineName',
];

const TEXT_CHUNK = new RegExp(`[^]{1,${NOTE_LENGTH}}`, 'gu');

/** Splits `text` into storable chunks of at most NOTE_LENGTH characters. */
const splitText = (text) => replaceUnstorable(text).match(TEXT_CHUNK);

/**
 * Takes what a format's reader finds, and gives it ids and checks it. Times are epoch milliseconds.
 * `currentRow` is the row being read, with its `line` number and its wall-clock time `wall`.
 */
export const createCollector = ({ format, babyId, answers, now }) => {
  const found = { entries: [], diaryDays: [], notebook: [], skipped: [], others: [], notices: [] };
  const questions = new Map();
  const occurrences = new Map();
  let currentRow = null;

  const skip = (reason) => found.skipped.push({ line: currentRow.line, reason });
  const notice = (text) => found.notices.push({ line: currentRow?.line ?? null, text });

  // Uses the row's own key, or else its wall-clock minute, which no zone or dropped seconds change.
  const deriveRecordId = (...values) => {
    const wallMinute = Math.floor(currentRow.wall / MINUTE);
    const identity = currentRow.key ? [currentRow.key, values[0]] : [wallMinute, ...values];
    const key = `${format.source} ${format.name} ${identity}`.toLowerCase();
    const occurrence = (occurrences.get(key) ?? 0) + 1;
    occurrences.set(key, occurrence);
    if (occurrence > 1 && !currentRow.key) notice('The same as an earlier line. Both are kept');
    const id = derivedId('import', babyId, key, occurrence);
    return currentRow.key ? id : toTimeOrderedId(id, wallMinute * MINUTE);
  };

  const problemsOf = (check, record) =>
    check({ ...record, babyId: record.id, updatedAt: toInstant(now) }, { now }).fields;

  /** `said` is the file's own wording of a value, for when the value cannot be kept as one. */
  const entry = ({ type, start, end, said, note, id, ...values }) => {
    if (start > now + FUTURE_LIMIT_MS) return skip('Its time is in the future');
    const [first, ...rest] = note ? splitText(note) : [null];
    const record = {
      id:
        id ??
        deriveRecordId(
          type,
          ...IDENTIFYING.map((field) => values[field]),
          type === 'other' && first?.replace(/[^\p{L}\p{N}]/gu, ''),
        ),
      babyId,
      type,
      startAt: toInstant(start),
      endAt: end ? toInstant(Math.min(end, LATEST_MOMENT)) : null,
      note: first,
      ...values,
    };
    const problems = problemsOf(checkEntry, record);
    const why = problems && Object.values(problems)[0].message;
    if (why && type === 'other') return skip(why);
    if (why) return other(start, [RECORD_TYPES[type].label, said].filter(Boolean).join(': '), note);
    found.entries.push(record);
    if (type === 'other' && !id) found.others.push({ line: currentRow.line, text: first });
    return rest.forEach((piece) => other(start, piece));
  };

  const other = (start, ...notes) => entry({ type: 'other', start, note: joinNotes(...notes) });

  return {
    babyId,
    now,
    entries: found.entries,
    count: () => found.entries.length + found.notebook.length + found.skipped.length,
    entry,
    other,
    skip,
    notice,
    nameChild: (child) => Object.assign(found, { child }),

    /** Reads one line. If `read` throws LeftOut, the rest of the line is listed as skipped. */
    at: (row, read) => {
      currentRow = row;
      try {
        read();
      } catch (error) {
        if (!(error instanceof LeftOut)) throw error;
        skip(error.message);
      }
      currentRow = null;
    },

    /** A vaccine or a first. One that does not fit the notebook is kept as an entry. */
    notebook: ({ sort, start, title, note }) => {
      const date = toInstant(currentRow.wall).slice(0, 10);
      const record = {
        id: deriveRecordId(sort, title),
        babyId,
        sort,
        date,
        title,
        note: note || null,
      };
      if (start > now || problemsOf(checkNotebookRecord, record)) other(start, title, note);
      else found.notebook.push(record);
    },

    /** What passes a day's length goes into entries at its `start`. */
    diary: ({ start, text }) => {
      const date = toInstant(currentRow.wall).slice(0, 10);
      const [first, ...rest] = splitText(text);
      found.diaryDays.push({
        id: diaryDayId(babyId, date),
        babyId,
        date,
        text: first,
        photoIds: [],
      });
      rest.forEach((piece) => other(start, piece));
    },

    /** Gives the parent's answer. Until there is one, the first option lets the reading go on. */
    ask: (key, text, options) => {
      const answer = Object.hasOwn(options, answers[key]) ? answers[key] : null;
      questions.set(key, { key, text, options, answer });
      return answer ?? Object.keys(options)[0];
    },

    finish: () => {
      const asked = [...questions.values()];
      if (asked.some(({ answer }) => answer === null)) {
        Object.values(found)
          .filter(Array.isArray)
          .forEach((list) => list.splice(0));
      }
      return { ...found, questions: asked };
    },
  };
};
