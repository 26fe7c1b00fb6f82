// A date is a `YYYY-MM-DD` string naming a calendar day in this device's time zone.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { DAY, toMs } from './time.js';

/** The date of a moment given as a Date, epoch milliseconds or an ISO instant. */
export const dateOf = (moment) => formatISO(new Date(moment), { representation: 'date' });

export const startOfDate = (date) => parseISO(date).getTime();

export const shiftDate = (date, days) => dateOf(addDays(parseISO(date), days));

const shiftMonths = (date, months) => dateOf(addMonths(parseISO(date), months));

// toMs parses a date as midnight UTC, where every day has 24 hours.
export const daysBetween = (earlier, later) => (toMs(later) - toMs(earlier)) / DAY;

/** From the start of `first` up to, but not including, the end of `last`. */
export const dayRange = (first, last = first) => ({
  from: startOfDate(first),
  to: startOfDate(shiftDate(last, 1)),
});

/** The moment on `date` at which the clock reads as it does at `moment`. */
export const atClockTime = (date, moment) => {
  const clock = new Date(moment);
  return parseISO(date).setHours(clock.getHours(), clock.getMinutes(), 0, 0);
};

/** Whole months and the days over, or null before the birth. */
export const ageOn = (birthDate, date) => {
  if (date < birthDate) return null;
  const begun = differenceInCalendarMonths(parseISO(date), parseISO(birthDate));
  const months = shiftMonths(birthDate, begun) > date ? begun - 1 : begun;
  return { months, days: daysBetween(shiftMonths(birthDate, months), date) };
};
