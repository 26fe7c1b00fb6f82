import { format as formatDate } from 'date-fns/format';
import { ageOn, dateOf, daysBetween, startOfDate } from './days.js';
import { round } from './numbers.js';
import { HOUR, MINUTE } from './time.js';
import { toPoundsAndOunces, toShownText, unitOf } from './units.js';

export const plural = (count, one, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

/** `45 min`, `1 h 12 min`, `3 d 2 h`. */
export const formatDuration = (ms) => {
  const minutes = Math.max(0, Math.round(ms / MINUTE));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  if (hours < 48) return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
  return hours % 24 ? `${Math.floor(hours / 24)} d ${hours % 24} h` : `${hours / 24} d`;
};

export const formatAgo = (ms) => (ms < MINUTE ? 'just now' : `${formatDuration(ms)} ago`);

/** The figures in which totals are shown: whole minutes of nursing, tenths of an hour of sleep. */
export const inMinutes = (seconds) => Math.round(seconds / 60);
export const inHours = (ms) => round(ms / HOUR, 1);

/** `Thu 7 Jan`, or any other date-fns pattern. */
export const formatDay = (date, pattern = 'EEE d MMM') => formatDate(startOfDate(date), pattern);

export const formatFullDate = (date) => formatDay(date, 'd MMM yyyy');

/** `1 Jan – 7 Jan 2027`, with both years if they differ. */
export const formatPeriod = ({ first, last }) => {
  const isOneYear = first.slice(0, 4) === last.slice(0, 4);
  const start = isOneYear ? formatDay(first, 'd MMM') : formatFullDate(first);
  return first === last ? formatFullDate(last) : `${start} – ${formatFullDate(last)}`;
};

/** `today`, `yesterday`, `tomorrow`, `Thu 7 Jan`, or with the year when it is another. */
export const formatRelativeDay = (date, today) =>
  ['yesterday', 'today', 'tomorrow'][daysBetween(today, date) + 1] ??
  (date.slice(0, 4) === today.slice(0, 4) ? formatDay(date) : formatFullDate(date));

/** `Today, Thu 7 Jan`, `Tue 5 Jan`, or with the year when it is another. */
export const formatDayTitle = (date, today) => {
  const name = ['Today', 'Yesterday'][daysBetween(date, today)];
  if (name) return `${name}, ${formatDay(date)}`;
  return formatDay(date, date.slice(0, 4) === today.slice(0, 4) ? undefined : 'EEE d MMM yyyy');
};

export const formatAge = (birthDate, date) => {
  const age = ageOn(birthDate, date);
  if (!age) return 'Before birth';
  const counts = { year: Math.floor(age.months / 12), month: age.months % 12 };
  if (counts.year === 0) counts.day = age.days;
  const parts = Object.entries(counts).filter(([, count]) => count > 0);
  return parts.map(([unit, count]) => plural(count, unit)).join(' ') || 'Day of birth';
};

/** The wording that depends on a device's units and clock. */
export const createFormat = ({ units, hour12 }) => {
  const time = (moment) => formatDate(new Date(moment), hour12 ? 'h:mm a' : 'HH:mm');
  return {
    units,
    hour12,
    time,
    /** `14:05`, with its day unless that is `today`. */
    moment: (moment, today) =>
      dateOf(moment) === today
        ? time(moment)
        : `${time(moment)} ${formatRelativeDay(dateOf(moment), today)}`,
    amount: (quantity, stored) => {
      if (units[quantity] !== 'lb') {
        return `${toShownText(quantity, stored, units)} ${unitOf(quantity, units).symbol}`;
      }
      const { pounds, ounces } = toPoundsAndOunces(stored);
      return `${pounds} lb ${ounces} oz`;
    },
  };
};
