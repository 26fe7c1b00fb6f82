import { z } from 'zod';
import { MEASURES } from '../entryFields.js';
import { SORTS } from '../notebook/sorts.js';
import { checker, notAhead, problem } from './check.js';
import { NOTE_LENGTH } from './entry.js';
import * as shape from './shapes.js';

// These limits catch slips of the thumb. They say nothing about what is healthy.
export const MOTHER_WEIGHT = { label: 'Weight', quantity: 'weight', min: 25, max: 300 };

const DETAILS = {
  date: shape.date,
  time: z.iso.time({ precision: -1, error: 'Enter a time' }),
  at: shape.instant,
  title: shape.name(100, 'Enter a name'),
  place: shape.text(100),
  note: shape.text(NOTE_LENGTH),
  questions: shape.text(NOTE_LENGTH),
  week: shape.number({ min: 0, max: 52, unit: 'weeks' }),
  weightKg: shape.measure(MOTHER_WEIGHT),
  headCm: shape.measure(MEASURES.headCm),
  systolic: shape.number({ min: 40, max: 300, unit: 'mmHg' }),
  diastolic: shape.number({ min: 20, max: 200, unit: 'mmHg' }),
  product: shape.text(100),
  lot: shape.text(40),
  reaction: shape.text(500),
  remindMin: shape.number({ min: 0, max: 14 * 24 * 60, unit: 'minutes' }),
  // The key of a row in a bundled table: a schedule, one of its doses, or a milestone.
  ref: shape.text(60),
};

export const BLANK_NOTEBOOK_RECORD = { sort: null, ...shape.blank(DETAILS), deleted: false };

const hasItsOwner = ({ sort, babyId }) =>
  SORTS[sort].private
    ? babyId && problem('babyId', 'private', "The mother's pages belong to no baby")
    : !babyId && problem('babyId', 'required', 'Name the baby');

const isFilled = (field) => (record) =>
  SORTS[record.sort].requires.includes(field) &&
  record[field] == null &&
  problem(field, 'required', 'Fill this in');

/** Takes the context `{ now }`. */
export const checkNotebookRecord = checker(
  z.object({
    ...shape.TRACKING,
    babyId: shape.id.nullish(),
    sort: shape.oneOf(Object.keys(SORTS)),
    ...shape.clearable(DETAILS),
  }),
  [hasItsOwner, ...Object.keys(DETAILS).map(isFilled), notAhead('updatedAt')],
);
