import { dateOf, dayRange, daysBetween, shiftDate } from '../days.js';
import { belongsTo, isOpenSleep, sleepSpans, startsIn } from '../spans.js';
import { totalsIn } from '../totals.js';

export const WEEK_DAYS = 7;

/** The `count` days that end on `last`. */
export const periodEnding = (last, count) => ({ first: shiftDate(last, 1 - count), last });

/** The longest unbroken sleep that ended on each date, whole even if it began the evening before. */
const longestSleeps = (entries, now) => {
  const longest = new Map();
  const stretches = [];
  const ended = entries.filter((entry) => !isOpenSleep(entry));
  for (const { from, to } of sleepSpans(ended, now)) {
    const latest = stretches.at(-1);
    if (latest && from <= latest.to) latest.to = Math.max(latest.to, to);
    else stretches.push({ from, to });
  }
  for (const { from, to } of stretches) {
    const date = dateOf(to - 1);
    longest.set(date, Math.max(longest.get(date) ?? 0, to - from));
  }
  return longest;
};

/**
 * Each day of a period with its entries and totals. `entries` are in order of their start, and
 * include the sleeps that run into the period. Only a `full` day counts towards an average: one
 * that has ended, has an entry, and is not the optional `birthDate`.
 */
export const summariseDays = (entries, { first, last, birthDate }, now) => {
  const longest = longestSleeps(entries, now);
  let [from, to] = [0, 0];

  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => {
    const date = shiftDate(first, index);
    const range = dayRange(date);
    // A window slides over the entries, so that a long period costs no more a day than a week.
    while (to < entries.length && startsIn(entries[to], { from: -Infinity, to: range.to })) to += 1;
    while (from < to && !belongsTo(entries[from], range, now)) from += 1;
    const own = entries.slice(from, to).filter((entry) => belongsTo(entry, range, now));
    return {
      date,
      range,
      entries: own,
      totals: totalsIn(own, range, now),
      longestSleepMs: longest.get(date) ?? null,
      full: range.to <= now && date !== birthDate && own.some((entry) => startsIn(entry, range)),
    };
  });
};
