import { dateOf } from './days.js';
import { describeEntry } from './describeEntry.js';
import { formatAgo, formatDuration } from './format.js';
import { nextFeedAt } from './reminders.js';
import { isOverlong } from './spans.js';
import { DAY, HOUR, MINUTE, toMs } from './time.js';

const UNKNOWN = '–';

// Tolerances for imprecise times: against an earlier sleep's end, and a duplicate's start.
const END_TOLERANCE_MS = 15 * MINUTE;
const START_TOLERANCE_MS = HOUR;

/** Returns the `openSleeps` that are still in progress: no later waking or sleep supersedes them. */
export const findCurrentSleeps = ({ openSleeps, lastSleep }, now) =>
  openSleeps.filter((sleep) => {
    const start = toMs(sleep.startAt);
    const hasLaterWaking = lastSleep && toMs(lastSleep.endAt) > start + END_TOLERANCE_MS;
    const hasLaterSleep = toMs(openSleeps.at(-1).startAt) > start + START_TOLERANCE_MS;
    return !hasLaterWaking && !hasLaterSleep && !isOverlong(sleep, now);
  });

const lastFeedFact = ({ lastFeed, format, now }) => {
  if (!lastFeed) return { label: 'Last feed', value: UNKNOWN };
  const what = lastFeed.lastSide ?? describeEntry(lastFeed, format).value;
  return {
    label: what ? `Last feed, ${what}` : 'Last feed',
    value: formatAgo(now - toMs(lastFeed.startAt)),
  };
};

// After a day with no feed or sleep logged, the family has only stopped logging them.
const nextFeedFact = ({ lastFeed, intervalMin, format, now }) => {
  const at = lastFeed && nextFeedAt(lastFeed, intervalMin);
  if (!at || now - at > DAY) return { label: 'Next feed', value: UNKNOWN };
  if (now - at >= MINUTE)
    return { label: 'Feed overdue', value: formatDuration(now - at), isUrgent: true };
  return {
    label: dateOf(at) > dateOf(now) ? 'Next, tomorrow' : 'Next feed',
    value: format.time(at),
  };
};

const sleepFact = ({ lastSleep, openSleeps, now }) => {
  const [asleep] = findCurrentSleeps({ openSleeps, lastSleep }, now);
  const lasted = now - toMs(asleep?.startAt ?? lastSleep?.endAt);
  return {
    label: asleep ? 'Asleep' : 'Awake',
    value: lasted <= DAY ? formatDuration(lasted) : UNKNOWN,
  };
};

/** The three things that a parent opens the app to see, each as `{ label, value }`. */
export const glanceFacts = (log) =>
  [lastFeedFact, nextFeedFact, sleepFact].map((fact) => fact(log));
