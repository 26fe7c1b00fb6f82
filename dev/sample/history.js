import { dateOf, daysBetween, startOfDate } from '@cradlenote/core/days.js';
import { LAST_STANDARD_DAY, growthValue } from '@cradlenote/core/growth/index.js';
import { GROWTH_MEASURES } from '@cradlenote/core/growth/measures.js';
import { round } from '@cradlenote/core/numbers.js';
import { MINUTE, toInstant } from '@cradlenote/core/time.js';

const feed = (random, start) => {
  if (random.chance(0.6)) {
    const [sideLeftSec, sideRightSec] = [0, 1].map(() => random.whole(4, 12) * 60);
    return {
      type: 'nursing',
      start,
      sideLeftSec,
      sideRightSec,
      lastSide: random.pick(['left', 'right']),
    };
  }
  return {
    type: random.chance(0.7) ? 'formula' : 'pumpedMilk',
    start,
    amountMl: random.whole(8, 15) * 10,
  };
};

const measurements = (random, start, { sex }, ageDays) =>
  Object.values(GROWTH_MEASURES).map(({ key, field }) => {
    const standard = { measure: key, sex, ageDays: Math.min(ageDays, LAST_STANDARD_DAY) };
    const value = growthValue({ ...standard, z: random.between(0, 0.3) });
    return { type: key, start, [field]: round(value, key === 'weight' ? 2 : 1) };
  });

/** One round of a baby's day: a feed, a nappy, perhaps something else, and sleep until `end`. */
const cycle = (random, start, end) => {
  const hour = new Date(start).getHours();
  const after = (low, high) => start + random.whole(low, high) * MINUTE;
  const isNight = hour >= 20 || hour < 6;
  return [
    feed(random, start),
    random.chance(0.9) && { type: 'pee', start: after(24, 30) },
    random.chance(0.35) && { type: 'poop', start: after(24, 30), stoolColour: 'yellow' },
    hour >= 17 && hour < 20 && random.chance(0.6) && { type: 'bath', start: after(40, 50) },
    hour >= 10 &&
      hour < 13 &&
      random.chance(0.7) && { type: 'walk', start: after(35, 40), end: after(65, 75) },
    hour >= 7 &&
      hour < 10 && {
        type: 'temperature',
        start: after(31, 34),
        tempC: random.whole(366, 372) / 10,
      },
    {
      type: 'sleep',
      start: isNight ? after(35, 45) : after(76, 100),
      end: end - random.whole(3, 9) * MINUTE,
    },
  ].filter(Boolean);
};

/** Invented entries, back from `until` to the birth or until there are `most`, oldest first. */
export const inventHistory = ({ random, baby, until, most = Infinity }) => {
  const events = [];
  let measuredFortnight = null;
  for (let end = until; events.length < most;) {
    const hour = new Date(end).getHours();
    const start =
      end - (hour >= 1 && hour < 8 ? random.whole(200, 290) : random.whole(140, 185)) * MINUTE;
    if (start < startOfDate(baby.birthDate)) break;
    const ageDays = daysBetween(baby.birthDate, dateOf(start));
    events.push(...cycle(random, start, end));
    if (Math.floor(ageDays / 14) !== measuredFortnight && hour > 11 && hour < 18) {
      measuredFortnight = Math.floor(ageDays / 14);
      events.push(...measurements(random, start + 32 * MINUTE, baby, ageDays));
    }
    end = start;
  }
  return events
    .slice(0, most)
    .sort((a, b) => a.start - b.start)
    .map(({ start, end, ...entry }) => ({
      ...entry,
      startAt: toInstant(start),
      endAt: end ? toInstant(end) : null,
    }));
};
