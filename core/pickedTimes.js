// A time picker gives hours and minutes. These choose the day that the parent means by them.
import { atClockTime, dateOf, shiftDate } from './days.js';
import { HOUR, MINUTE } from './time.js';
import { FUTURE_LIMIT_MS } from './validation/check.js';

const onDayOf = (moment, days, picked) => atClockTime(shiftDate(dateOf(moment), days), picked);

const isWithin = (hours, moment, now) =>
  moment <= now + FUTURE_LIMIT_MS && moment > now - hours * HOUR;

/** The day stays, unless the time is just the other side of the last midnight. */
export const startForPick = (picked, { current, now }) => {
  const [before, same, after] = [-1, 0, 1].map((days) => onDayOf(current, days, picked));
  if (isWithin(18, before, now)) return before;
  return isWithin(3, current, now) && isWithin(3, after, now) ? after : same;
};

/** The first such time from the start on, unless that has not come yet. */
export const endForPick = (picked, { start, now }) => {
  const [same, after] = [0, 1].map((days) => onDayOf(start, days, picked));
  if (same > start - MINUTE) return Math.max(same, start);
  return after <= now + FUTURE_LIMIT_MS ? after : same;
};
