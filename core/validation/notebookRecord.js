import { z } from 'zod';
import { FIELDS } from '../notebook/fields.js';
import { SORTS, fieldOf } from '../notebook/sorts.js';
import { STAMP_RULES, checker, problem } from './check.js';
import * as shape from './shapes.js';

const SHAPES = {
  date: () => shape.date,
  time: () => z.iso.time({ precision: -1, error: 'Enter a time' }),
  instant: () => shape.instant,
  name: ({ max, missing }) => shape.name(max, missing),
  line: ({ max }) => shape.text(max),
  prose: ({ max }) => shape.text(max),
  count: shape.number,
  lead: shape.number,
  measure: shape.measure,
};

const DETAILS = {
  ...Object.fromEntries(
    Object.entries(FIELDS).map(([field, row]) => [field, SHAPES[row.holds](row)]),
  ),
  importId: shape.id,
};

export const BLANK_NOTEBOOK_RECORD = { sort: null, ...shape.blank(DETAILS), deleted: false };

const hasItsOwner = ({ sort, babyId }) =>
  SORTS[sort].private
    ? babyId && problem('babyId', 'private', "The mother's pages belong to no baby")
    : !babyId && problem('babyId', 'required', 'Name the baby');

const isFilled = (field) => (record) =>
  SORTS[record.sort].requires.includes(field) &&
  record[field] == null &&
  problem(field, 'required', fieldOf(record.sort, field).missing);

const weekFitsSort = ({ sort, week }) => {
  const { min, max } = fieldOf(sort, 'week');
  return (
    week != null &&
    (week < min || week > max) &&
    problem('week', 'out_of_range', `Enter ${min} to ${max} weeks`)
  );
};

const pressureIsWhole = ({ systolic, diastolic }) =>
  Boolean(systolic) !== Boolean(diastolic) &&
  problem(systolic ? 'diastolic' : 'systolic', 'incomplete', 'Enter both numbers of the reading');

const pressureIsInOrder = ({ systolic, diastolic }) =>
  systolic &&
  diastolic >= systolic &&
  problem('diastolic', 'out_of_order', 'This must be below the upper number');

// An allergy or a condition, whose date is optional, can be known of before the birth.
const followsBirth = ({ sort, babyId, date }, { birthDate }) =>
  babyId &&
  SORTS[sort].requires.includes('date') &&
  date < birthDate &&
  problem('date', 'before_birth', 'The date cannot be before the birth');

const hasHappened = ({ date }, { today }) =>
  date > today && problem('date', 'in_future', 'The date cannot be in the future');

/** Takes the context `{ now }`, and in the form also `today` and the baby's `birthDate`. */
export const checkNotebookRecord = checker(
  z.object({
    ...shape.TRACKING,
    babyId: shape.id.nullish(),
    sort: shape.oneOf(Object.keys(SORTS)),
    ...shape.clearable(DETAILS),
  }),
  [
    hasItsOwner,
    ...Object.keys(DETAILS).map(isFilled),
    weekFitsSort,
    pressureIsWhole,
    pressureIsInOrder,
    followsBirth,
    hasHappened,
    ...STAMP_RULES,
  ],
);
