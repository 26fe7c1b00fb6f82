import { inHours, inMinutes } from '../format.js';
import { round } from '../numbers.js';
import { FEED_TYPES, RECORD_TYPES } from '../recordTypes.js';
import { toShown, toShownText, unitOf } from '../units.js';

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

// How a stored value is shown: as the `number` that Today shows, and its `unit`.
const COUNT = { number: (count) => round(count, 1), unit: () => '' };
const MINUTES = { number: inMinutes, unit: () => 'min' };
const HOURS = { number: inHours, unit: () => 'h' };
const measuredIn = (quantity) => ({
  number: (stored, units) => toShown(quantity, stored, units),
  text: (stored, units) => toShownText(quantity, stored, units),
  unit: (units) => unitOf(quantity, units).symbol,
});
const VOLUME = measuredIn('volume');
const DEGREES = measuredIn('temperature');

const isFood = ({ type }) => RECORD_TYPES[type].lane === 'food';
const isFeed = ({ type }) => FEED_TYPES.includes(type);
const isSleep = ({ type }) => type === 'sleep';
const isNappy = ({ type }) => type === 'pee' || type === 'poop';

// No poop on a day with wet nappies is a true 0. On a day with no nappy logged, it is unknown.
const total = (name, isRelated) => (day) => (day.entries.some(isRelated) ? day.totals[name] : null);

export const temperaturesOf = (day) => day.entries.filter(({ type }) => type === 'temperature');

const temperature = (combine) => (day) => {
  const readings = temperaturesOf(day).map(({ tempC }) => tempC);
  return readings.length > 0 ? combine(readings) : null;
};

/** What is counted each day. `on` gives a day's value in stored units, or null if it is unknown. */
// prettier-ignore
export const FIGURES = {
  feeds: { label: 'Feeds', on: total('feeds', isFeed), ...COUNT },
  nursing: { label: 'Nursing', colour: 'accent', on: total('nursingSec', isFeed), ...MINUTES },
  milk: { label: 'Milk', colour: 'milk', on: total('milkMl', isFeed), ...VOLUME },
  formula: { label: 'Formula', colour: 'milk', on: total('formulaMl', isFeed), ...VOLUME },
  pumpedMilk: { label: 'Pumped milk', colour: 'milk', hollow: true, on: total('pumpedMilkMl', isFeed), ...VOLUME },
  meals: { label: 'Meals', on: total('meals', isFood), ...COUNT },
  babyFood: { label: 'Baby food', colour: 'care', on: total('babyFood', isFood), ...COUNT },
  snacks: { label: 'Snacks', colour: 'care', hollow: true, on: total('snacks', isFood), ...COUNT },
  sleep: { label: 'Sleep', colour: 'sleep', on: total('sleepMs', isSleep), ...HOURS },
  longestSleep: { label: 'Longest sleep', on: (day) => day.longestSleepMs, ...HOURS },
  poop: { label: 'Poop', colour: 'poop', on: total('poop', isNappy), ...COUNT },
  pee: { label: 'Pee', colour: 'primary', hollow: true, on: total('pee', isNappy), ...COUNT },
  temperature: { label: 'Temperature', on: temperature(mean), ...DEGREES },
  highestTemperature: { label: 'Highest temperature', on: temperature((all) => Math.max(...all)), ...DEGREES },
};

/** A figure's mean over the full days on which it is known, and how many those are. */
export const dailyAverage = (figure, days) => {
  const known = days
    .filter((day) => day.full)
    .map(figure.on)
    .filter((value) => value !== null);
  return { value: known.length > 0 ? mean(known) : null, dayCount: known.length };
};

/** `540 ml`, `13.5 h`, `6.3`, or a dash for a value that is unknown. */
export const formatFigure = ({ number, text = number, unit }, value, units) =>
  value === null ? '–' : `${text(value, units)} ${unit(units)}`.trim();
