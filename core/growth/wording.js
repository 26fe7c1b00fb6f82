import { daysBetween } from '../days.js';
import { formatAge, formatFullDate, plural } from '../format.js';
import { round } from '../numbers.js';
import { toPoundsAndOunces } from '../units.js';
import { daysPremature } from './age.js';
import { GROWTH_MEASURES } from './measures.js';

const STANDARD = 'WHO Child Growth Standards';

const STANDARD_BY_SEX = {
  female: `${STANDARD}, girls.`,
  male: `${STANDARD}, boys.`,
  unspecified: `${STANDARD}. Sex is unspecified, so this is the average of the tables for girls and boys.`,
};

const ordinal = (number) => {
  const suffix = ['th', 'st', 'nd', 'rd'][String(number).slice(-1)];
  return `${number}${suffix && (number < 11 || number > 13) ? suffix : 'th'}`;
};

/** `54th`. Outside the bands it keeps a decimal, since 2.8 shown as 3rd would seem inside them. */
export const formatRank = (percentile) => {
  if (percentile < 1) return 'Below 1st';
  if (percentile > 99) return 'Above 99th';
  return ordinal(round(percentile, percentile < 3 || percentile > 97 ? 1 : 0));
};

export const formatPercentile = (percentile) =>
  percentile === null ? 'No percentile at this age' : `${formatRank(percentile)} percentile`;

/** `at 2 months`, `at birth`, `at 2 months corrected age`, `12 days before the due date`. */
export const formatGrowthAge = (baby, { date, ageDays, corrected }) => {
  if (date < baby.birthDate) return 'before birth';
  if (date === baby.birthDate) return 'at birth';
  if (!corrected) return `at ${formatAge(baby.birthDate, date)}`;
  if (ageDays < 0) return `${plural(-ageDays, 'day')} before the due date`;
  return ageDays === 0 ? 'on the due date' : `at ${formatAge(baby.dueDate, date)} corrected age`;
};

const formatDifference = (quantity, size, format) => {
  if (quantity !== 'weight') return format.amount(quantity, size);
  if (format.units.weight === 'kg') return `${Math.round(size * 1000).toLocaleString('en')} g`;
  const { pounds, ounces } = toPoundsAndOunces(size);
  return pounds > 0 ? format.amount(quantity, size) : `${ounces} oz`;
};

/** `+700 g in 17 days`, or nothing for a first measurement. */
export const formatChange = (measure, { date, value, previous }, format) => {
  if (!previous) return '';
  const days = daysBetween(previous.date, date);
  const when = days === 0 ? 'the same day' : `in ${plural(days, 'day')}`;
  const change = round(value - previous.value, 3);
  if (change === 0) return `No change ${when}`;
  const size = formatDifference(GROWTH_MEASURES[measure].quantity, Math.abs(change), format);
  return `${change > 0 ? '+' : '−'}${size} ${when}`;
};

/** The sentences that say what the bands are, and how the age is counted. */
export const describeStandard = (baby) => {
  const early = daysPremature(baby);
  const weeks = plural(Math.floor(early / 7), 'week');
  const earliness = early % 7 ? `${weeks} ${plural(early % 7, 'day')}` : weeks;
  return [
    `${STANDARD_BY_SEX[baby.sex]} The bands run from the 3rd to the 97th percentile.`,
    early > 0 &&
      `Born ${earliness} early, so the curve uses corrected age, counted from the due date, until two years.`,
  ].filter(Boolean);
};

/** A growth chart in words, for those who cannot see it. */
export const describeGrowth = ({ measure, baby, measurements }, format) => {
  const { label, quantity } = GROWTH_MEASURES[measure];
  const describe = (measurement) =>
    [
      `${format.amount(quantity, measurement.value)} on ${formatFullDate(measurement.date)}`,
      formatGrowthAge(baby, measurement),
      formatPercentile(measurement.percentile).toLowerCase(),
    ].join(', ');
  const first = measurements.length > 1 ? ` First: ${describe(measurements[0])}.` : '';
  return `${label} chart.${first} Latest: ${describe(measurements.at(-1))}.`;
};
