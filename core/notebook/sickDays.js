import { byMedicine, nearestDose } from '../medicines.js';
import { FEED_TYPES } from '../recordTypes.js';
import { lastDays, startsIn } from '../spans.js';
import { DAY, toMs } from '../time.js';
import { totalsIn } from '../totals.js';

/** What the time line shows when feeds and nappies are hidden. */
export const ILLNESS_TYPES = [
  'temperature',
  'medicine',
  'cough',
  'rash',
  'vomit',
  'injury',
  'hospital',
];

const TIME_LINE_TYPES = [...ILLNESS_TYPES, ...FEED_TYPES, 'pee', 'poop'];

const DAYS_BACK = [0, 1, 2];

export const sickDaysRange = (now) => lastDays(DAYS_BACK.length, now);

const ofTypes = (entries, ...types) => entries.filter(({ type }) => types.includes(type));

const hottest = (entries) => ofTypes(entries, 'temperature').sort((a, b) => b.tempC - a.tempC)[0];

const periodOf = (entries, daysBack, now) => {
  const from = now - (daysBack + 1) * DAY;
  const range = { from, to: daysBack === 0 ? sickDaysRange(now).to : from + DAY };
  const within = entries.filter((entry) => startsIn(entry, range));
  return {
    ...totalsIn(within, range, now),
    entryCount: within.length,
    vomits: ofTypes(within, 'vomit').length,
    highestC: hottest(within)?.tempC ?? null,
  };
};

/** The newest dose of each medicine, with the number of its doses in the last 24 hours. */
const medicinesOf = (entries, now) => {
  return byMedicine(ofTypes(entries, 'medicine')).map((same) => {
    const inLastDay = same.filter(({ startAt }) => toMs(startAt) >= now - DAY).length;
    const [last, ...earlierDoses] = same;
    return { last, inLastDay, previous: nearestDose(last, earlierDoses) };
  });
};

/** What a nurse asks about the last 72 hours. `timeLine` and the 24-hour `periods` run newest first. */
export const sickDays = (entries, now) => {
  const timeLine = ofTypes(entries, ...TIME_LINE_TYPES)
    .filter((entry) => !entry.deleted && startsIn(entry, sickDaysRange(now)))
    .sort((a, b) => toMs(b.startAt) - toMs(a.startAt));
  return {
    timeLine,
    lastTemperature: ofTypes(timeLine, 'temperature')[0],
    medicines: medicinesOf(timeLine, now),
    periods: DAYS_BACK.map((daysBack) => periodOf(timeLine, daysBack, now)),
  };
};
