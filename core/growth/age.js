import { daysBetween } from '../days.js';
import { DAYS_PER_MONTH } from './index.js';

// The due date is at 40 weeks, so a birth before 37 weeks is more than 21 days early.
const MOST_DAYS_EARLY_AT_TERM = 21;
const CORRECTED_UNTIL_DAY = 24 * DAYS_PER_MONTH;

/** The days by which a premature baby's age is corrected; 0 for any other baby. */
export const daysPremature = ({ birthDate, dueDate }) => {
  const early = dueDate ? daysBetween(birthDate, dueDate) : 0;
  return early > MOST_DAYS_EARLY_AT_TERM ? early : 0;
};

/** The age at which the standard is read. Corrected age is negative before the due date. */
export const growthAge = (baby, date) => {
  const age = daysBetween(baby.birthDate, date);
  const early = daysPremature(baby);
  const corrected = early > 0 && age - early < CORRECTED_UNTIL_DAY;
  return { ageDays: corrected ? age - early : age, corrected };
};
