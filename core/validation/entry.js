import { z } from 'zod';
import { dateOf } from '../days.js';
import { CHOICES, MEASURES } from '../entryFields.js';
import { RECORD_TYPES, TYPE_KEYS } from '../recordTypes.js';
import { LONGEST_ENTRY_MS } from '../spans.js';
import { SECOND, toMs } from '../time.js';
import { STAMP_RULES, checker, notAhead, problem } from './check.js';
import * as shape from './shapes.js';

export const NOTE_LENGTH = 2000;
export const MEDICINE_NAME_LENGTH = 100;

const sideSeconds = shape.number({ min: 0, max: LONGEST_ENTRY_MS / SECOND, unit: 'seconds' });

const eachOf = (table, toShape) =>
  Object.fromEntries(Object.entries(table).map(([field, row]) => [field, toShape(row)]));

const DETAILS = {
  endAt: shape.instant,
  note: shape.text(NOTE_LENGTH),
  ...eachOf(MEASURES, shape.measure),
  ...eachOf(CHOICES, (labels) => shape.oneOf(Object.keys(labels))),
  sideLeftSec: sideSeconds,
  sideRightSec: sideSeconds,
  medicineName: shape.name(MEDICINE_NAME_LENGTH, "Enter the medicine's name"),
  medicineCode: shape.text(20),
  doseAmount: shape.number({ min: 0.001, max: 100000, decimals: 3 }),
  minGapMin: shape.number({ min: 1, max: 7 * 24 * 60, unit: 'minutes' }),
  importId: shape.id,
};

export const BLANK_ENTRY = { type: null, startAt: null, ...shape.blank(DETAILS), deleted: false };

const lengthOf = ({ startAt, endAt }) => (endAt ? toMs(endAt) - toMs(startAt) : 0);

const endsAfterStart = (entry) =>
  lengthOf(entry) < 0 && problem('endAt', 'end_before_start', 'The end cannot be before the start');

const lastsAtMostADay = (entry) =>
  lengthOf(entry) > LONGEST_ENTRY_MS &&
  problem('endAt', 'too_long', `${RECORD_TYPES[entry.type].label} can last at most 24 hours`);

const hasItsValue = (entry) => {
  const { requires } = RECORD_TYPES[entry.type];
  return (
    requires &&
    entry[requires] == null &&
    problem(requires, 'required', `Enter the ${MEASURES[requires].label.toLowerCase()}`)
  );
};

const checkMeasuredAfterBirth = ({ type, startAt }, { birthDate }) =>
  birthDate &&
  RECORD_TYPES[type].requires &&
  dateOf(startAt) < birthDate &&
  problem('startAt', 'before_birth', 'The date cannot be before the birth');

/** Takes the context `{ now }`, and optionally the baby's `birthDate`. */
export const checkEntry = checker(
  z.object({
    ...shape.TRACKING,
    babyId: shape.id,
    type: shape.oneOf(TYPE_KEYS),
    startAt: shape.instant,
    ...shape.clearable(DETAILS),
  }),
  [
    endsAfterStart,
    lastsAtMostADay,
    hasItsValue,
    checkMeasuredAfterBirth,
    notAhead('startAt'),
    notAhead('endAt'),
    ...STAMP_RULES,
  ],
);
