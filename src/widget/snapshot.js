// What both widgets and their preview draw. A widget can stand untouched for days, so its words
// never say "today". iOS counts on from a fact's `since`; Android shows its `value`, with `asOf`.
import { dateOf } from '@cradlenote/core/days.js';
import { describeEntry } from '@cradlenote/core/describeEntry.js';
import { formatDay, formatDuration } from '@cradlenote/core/format.js';
import { findCurrentSleeps } from '@cradlenote/core/glance.js';
import { quickEntryLink, todayLink } from '@cradlenote/core/links.js';
import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import { nextFeedAt } from '@cradlenote/core/reminders.js';
import { toMs } from '@cradlenote/core/time.js';

/** Shown in place of a snapshot while no one is signed in, or there is no baby. */
export const EMPTY_WIDGET = {
  title: 'Cradlenote',
  text: 'Open the app to start your log',
  facts: [],
  buttons: [],
};

const NOTHING_YET = { value: '–', caption: 'none yet' };

const elapsed = (instant, now) => ({
  since: toMs(instant),
  value: formatDuration(now - toMs(instant)),
});

const feedFact = ({ lastFeed, format, now }) => {
  const fact = { label: 'Since feed', colour: 'accent' };
  if (!lastFeed) return { ...fact, ...NOTHING_YET };
  const detail = lastFeed.lastSide ?? describeEntry(lastFeed, format).value;
  const caption = [format.time(lastFeed.startAt), detail].filter(Boolean).join(', ');
  return { ...fact, ...elapsed(lastFeed.startAt, now), caption };
};

const sleepFact = ({ lastSleep, openSleeps, format, now }) => {
  const [openSleep] = findCurrentSleeps({ openSleeps, lastSleep }, now);
  const fact = { label: 'Since sleep', colour: 'sleep' };
  if (openSleep) {
    const caption = `from ${format.time(openSleep.startAt)}`;
    return { ...fact, label: 'Asleep for', ...elapsed(openSleep.startAt, now), caption };
  }
  if (!lastSleep) return { ...fact, ...NOTHING_YET };
  const caption = `woke ${format.time(lastSleep.endAt)}`;
  return { ...fact, ...elapsed(lastSleep.endAt, now), caption };
};

const nextFeedFact = ({ lastFeed, settings, format }) => {
  const fact = { label: 'Feed due', colour: 'milk' };
  if (!lastFeed) return { ...fact, ...NOTHING_YET };
  const at = nextFeedAt(lastFeed, settings.reminderIntervalMin);
  return { ...fact, value: format.time(at), caption: formatDay(dateOf(at)) };
};

const nappyFact = ({ lastNappy, format, now }) => {
  const fact = { label: 'Since nappy', colour: 'primary' };
  if (!lastNappy) return { ...fact, ...NOTHING_YET };
  const { startAt, type } = lastNappy;
  const caption = `${format.time(startAt)}, ${RECORD_TYPES[type].label.toLowerCase()}`;
  return { ...fact, ...elapsed(startAt, now), caption };
};

/** The kind of bottle that comes first in this phone's grid. */
const usualBottle = ({ typeOrder, visibleTypes }) =>
  typeOrder.find(
    (key) => visibleTypes.includes(key) && RECORD_TYPES[key].adds.includes('milkMl'),
  ) ?? 'formula';

const VARIANTS = {
  feeding: {
    facts: [feedFact, nextFeedFact, sleepFact],
    types: (settings) => ['nursing', usualBottle(settings), 'sleep'],
  },
  nappies: { facts: [nappyFact, feedFact, sleepFact], types: () => ['pee', 'poop', 'sleep'] },
};

/** Takes `{ baby, settings, format, now, lastFeed, lastNappy, lastSleep, openSleeps }`. */
export const widgetSnapshot = (log) => {
  const { baby, settings, format, now } = log;
  const { facts, types } = VARIANTS[settings.widgetType];
  return {
    title: baby.name,
    url: todayLink(baby.id),
    theme: settings.theme,
    asOf: `as of ${formatDay(dateOf(now), 'EEE')} ${format.time(now)}`,
    facts: facts.map((fact) => fact(log)),
    buttons: types(settings).map((type) => {
      const { short, colour } = RECORD_TYPES[type];
      return { label: short, colour, url: quickEntryLink(type, baby.id) };
    }),
  };
};
