import { dateOf } from '../days.js';
import { plural } from '../format.js';
import { round } from '../numbers.js';
import { convert, unitOf } from '../units.js';
import { SORTS, fieldOf } from './sorts.js';

const list = (parts) => parts.filter(Boolean).join(', ');

// An adult's weight is given in plain pounds, where a baby's has ounces.
const adultWeight = (kg, { units }) =>
  `${round(convert('weight', kg, units), 1)} ${unitOf('weight', units).symbol}`;

const weeks = ({ sort, week }) =>
  [plural(week, 'week'), fieldOf(sort, 'week').suffix].join(' ').trim();

/** The day that a record is about, or null if it names none. */
const dateOfRecord = (record) => (record.at ? dateOf(record.at) : (record.date ?? null));

export const newestFirst = (records) => {
  const keyOf = (record) =>
    `${dateOfRecord(record) ?? ''} ${record.at ?? ''} ${record.title ?? ''}`;
  return [...records].sort((a, b) => keyOf(b).localeCompare(keyOf(a)));
};

/** An appointment's questions, which are written one on each line. */
export const questionsOf = (record) =>
  (record.questions ?? '')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/**
 * A record in words, such as `Vaccine`, `MenB, dose 1` and `Bexsero, lot AB12, Elm Surgery`, with
 * its date. Its notes and questions are left out.
 */
export const describeRecord = (record, format) => {
  const { label } = SORTS[record.sort];
  const detail = list([
    record.at && format.time(record.at),
    // A time of birth is a reading of the clock, in no zone, so any day serves to word it.
    record.time && `at ${format.time(`2000-01-01T${record.time}:00`)}`,
    record.week != null && weeks(record),
    record.weightKg && adultWeight(record.weightKg, format),
    record.systolic && `${record.systolic}/${record.diastolic} mmHg`,
    record.headCm && `head ${format.amount('length', record.headCm)}`,
    record.product,
    record.lot && `lot ${record.lot}`,
    record.place,
    record.reaction && `reaction: ${record.reaction}`,
  ]);
  return { label, title: record.title ?? label, date: dateOfRecord(record), detail };
};

/** The baby's own measurements at birth, such as `3.2 kg, 50 cm`. */
export const describeBirthSize = ({ birthWeightKg, birthLengthCm }, format) =>
  list([
    birthWeightKg && format.amount('weight', birthWeightKg),
    birthLengthCm && format.amount('length', birthLengthCm),
  ]);
