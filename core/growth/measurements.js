import { dateOf } from '../days.js';
import { growthAge } from './age.js';
import { growthPercentile } from './index.js';
import { GROWTH_MEASURES } from './measures.js';

/**
 * One measure's entries, oldest first, as `{ entry, date, value, ageDays, corrected, percentile }`.
 * The figure given for the birth joins them with no `entry`, unless it was logged as well.
 */
export const measurementsOf = ({ measure, baby, birthRecord, entries }) => {
  const { field, atBirth } = GROWTH_MEASURES[measure];
  const taken = entries.map((entry) => ({
    entry,
    date: dateOf(entry.startAt),
    value: entry[field],
  }));

  const birth = { entry: null, date: baby.birthDate, value: atBirth(baby, birthRecord) };
  const isLogged = taken.some(({ date, value }) => date === birth.date && value === birth.value);
  if (birth.value && !isLogged) {
    taken.splice(taken.filter(({ date }) => date < birth.date).length, 0, birth);
  }

  return taken.map(({ entry, date, value }) => {
    const { ageDays, corrected } = growthAge(baby, date);
    const percentile = growthPercentile({ measure, sex: baby.sex, ageDays, value });
    return { entry, date, value, ageDays, corrected, percentile };
  });
};

/** Newest first, each with the one before it as `previous`. */
export const latestOf = (measurements) =>
  measurements
    .map((measurement, index) => ({ ...measurement, previous: measurements[index - 1] }))
    .reverse();
