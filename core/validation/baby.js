import { z } from 'zod';
import { daysBetween } from '../days.js';
import { HOUR, toInstant } from '../time.js';
import { STAMP_RULES, checker, problem } from './check.js';
import * as shape from './shapes.js';

export const SEXES = { female: 'Female', male: 'Male', unspecified: 'Unspecified' };

/** Premature babies are born below the limits of an entry. */
export const BIRTH_MEASURES = {
  birthWeightKg: { label: 'Birth weight', quantity: 'weight', min: 0.3, max: 10 },
  birthLengthCm: { label: 'Birth length', quantity: 'length', min: 20, max: 70 },
};

const DUE_WEEKS = { afterBirth: 20, beforeBirth: 5 };

const DETAILS = {
  birthWeightKg: shape.measure(BIRTH_MEASURES.birthWeightKg),
  birthLengthCm: shape.measure(BIRTH_MEASURES.birthLengthCm),
  dueDate: shape.date,
};

export const BLANK_BABY = {
  name: '',
  birthDate: null,
  sex: 'unspecified',
  ...shape.blank(DETAILS),
};

// The server does not know the phone's zone, so it allows for the one furthest ahead.
const latestDateOnEarth = (now) => toInstant(now + 14 * HOUR).slice(0, 10);

const isBorn = ({ birthDate }, { now, today = latestDateOnEarth(now) }) =>
  birthDate > today && problem('birthDate', 'in_future', 'The birth date cannot be in the future');

const dueNearBirth = ({ birthDate, dueDate }) => {
  const weeks = dueDate ? daysBetween(birthDate, dueDate) / 7 : 0;
  const { afterBirth, beforeBirth } = DUE_WEEKS;
  return (
    (weeks > afterBirth || weeks < -beforeBirth) &&
    problem(
      'dueDate',
      'out_of_range',
      `Enter a date from ${beforeBirth} weeks before the birth to ${afterBirth} weeks after it`,
    )
  );
};

/** Takes the context `{ now }`, and on a phone also `today`. */
export const checkBaby = checker(
  z.object({
    id: shape.id,
    name: shape.name(30, "Enter the baby's name"),
    birthDate: shape.date,
    sex: shape.oneOf(Object.keys(SEXES)),
    ...shape.clearable(DETAILS),
    updatedAt: shape.instant.optional(),
    ...shape.STAMPS,
  }),
  [isBorn, dueNearBirth, ...STAMP_RULES],
);
