import { dateOf } from './days.js';
import { describeEntry } from './describeEntry.js';
import { formatAgo, formatDuration } from './format.js';
import { nextFeedAt } from './reminders.js';
import { isOverlong } from './spans.js';
import { DAY, MINUTE, toMs } from './time.js';

const UNKNOWN = '–';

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
  const asleep = openSleeps.find((sleep) => !isOverlong(sleep, now));
  const lasted = now - toMs(asleep?.startAt ?? lastSleep?.endAt);
  return {
    label: asleep ? 'Asleep' : 'Awake',
    value: lasted <= DAY ? formatDuration(lasted) : UNKNOWN,
  };
};

/** The three things that a parent opens the app to see, each as `{ label, value }`. */
export const glanceFacts = (log) =>
  [lastFeedFact, nextFeedFact, sleepFact].map((fact) => fact(log));
