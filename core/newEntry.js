import { atClockTime, dateOf } from './days.js';
import { RECORD_TYPES } from './recordTypes.js';
import { HOUR, toInstant, toMs } from './time.js';
import { toStored } from './units.js';

// Where the stepper stands until a first amount has been logged.
const FIRST_AMOUNT = { ml: 100, oz: 3 };

const LONGEST_LIKELY_MS = 16 * HOUR;

const takesAmount = (type) => RECORD_TYPES[type].fields.includes('amountMl');

/** Returns a form's initial `endAt` for an entry that ended at an unknown time before `now`. */
export const estimateEnd = ({ startAt }, now) => toInstant(Math.min(toMs(startAt) + HOUR, now));

/** The end that a form first offers: now, unless the start is too long ago for that to be meant. */
export const firstEnd = ({ startAt }, now) => {
  const start = toMs(startAt);
  if (now - start > LONGEST_LIKELY_MS) return estimateEnd({ startAt }, now);
  return toInstant(Math.max(start, now));
};

/** What Quick Entry opens with on `date`. `last` is the latest entry of the same type. */
export const draftEntry = ({ type, date, last, units, now }) => {
  const isToday = date === dateOf(now);
  const start = isToday ? now : atClockTime(date, now);
  const amountMl = last?.amountMl ?? toStored('volume', FIRST_AMOUNT[units.volume], units);
  return {
    type,
    startAt: toInstant(start),
    ...(takesAmount(type) && { amountMl }),
    ...(type === 'sleep' && !isToday && { endAt: toInstant(start + HOUR) }),
  };
};

/** What a long press logs, or null if it needs the sheet. */
export const instantEntry = ({ type, last, now }) => {
  if (!RECORD_TYPES[type].instant || (takesAmount(type) && !last?.amountMl)) return null;
  return { type, startAt: toInstant(now), ...(takesAmount(type) && { amountMl: last.amountMl }) };
};
