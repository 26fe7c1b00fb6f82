import { DAY, SECOND, toMs } from './time.js';
import { FUTURE_LIMIT_MS } from './validation/check.js';

/** No entry lasts longer, so a query for a period need only look this far before it. */
export const LONGEST_ENTRY_MS = DAY;

export const nursingSeconds = (entry) => (entry.sideLeftSec ?? 0) + (entry.sideRightSec ?? 0);

export const isOpenSleep = (entry) => entry.type === 'sleep' && !entry.endAt;

/** Whether an open sleep is too old to end now: someone forgot to. */
export const isOverlong = (sleep, now) => now - toMs(sleep.startAt) > LONGEST_ENTRY_MS;

/** The last `count` times 24 hours, and the few minutes by which an entry's time may be ahead. */
export const lastDays = (count, now) => ({
  from: now - count * DAY,
  to: now + FUTURE_LIMIT_MS + 1,
});

/** The time that an entry covers. An open sleep runs until `now`, for 24 hours at most. */
export const spanOf = (entry, now) => {
  const from = toMs(entry.startAt);
  if (entry.endAt) return { from, to: toMs(entry.endAt) };
  const length = isOpenSleep(entry) ? Math.max(0, now - from) : nursingSeconds(entry) * SECOND;
  return { from, to: from + Math.min(length, LONGEST_ENTRY_MS) };
};

export const clip = (span, range) => ({
  from: Math.max(span.from, range.from),
  to: Math.min(span.to, range.to),
});

export const startsIn = (entry, range) => {
  const start = toMs(entry.startAt);
  return start >= range.from && start < range.to;
};

/** An entry belongs to the day on which it starts; a sleep, to every day that it touches. */
export const belongsTo = (entry, range, now) => {
  if (startsIn(entry, range)) return true;
  if (entry.type !== 'sleep') return false;
  const { from, to } = clip(spanOf(entry, now), range);
  return from < to;
};

/** The sleeps among `entries` as spans with their ids, earliest first. */
export const sleepSpans = (entries, now) =>
  entries
    .filter((entry) => entry.type === 'sleep' && !entry.deleted)
    .map((entry) => ({ id: entry.id, ...spanOf(entry, now) }))
    .sort((a, b) => a.from - b.from);

/** The ids of the sleeps that share time with another, as when both parents log one nap. */
export const overlappingSleepIds = (entries, now) => {
  const ids = new Set();
  let latest = { to: -Infinity };
  for (const span of sleepSpans(entries, now)) {
    if (span.from < latest.to) ids.add(span.id).add(latest.id);
    if (span.to > latest.to) latest = span;
  }
  return ids;
};
