import { dateOf } from '../days.js';
import { RECORD_TYPES } from '../recordTypes.js';
import { clip, spanOf } from '../spans.js';
import { linear } from './scales.js';
import { boxes, drawing, label, line } from './shapes.js';

export const LANES = ['sleep', 'food', 'care'];

const LANE = { height: 13, gap: 3 };
const FOOT = LANES.length * (LANE.height + LANE.gap);
const NARROWEST = 6;
const THUMB_REACH = 24;

/** The quarters of a day, where its own clock puts them on a day of 23 or 25 hours. */
export const hourMarks = (range, hour12) =>
  [0, 6, 12, 18, 24].map((hour) => ({
    at: hour === 24 ? range.to : new Date(range.from).setHours(hour),
    text: hour12 ? `${hour % 12 || 12}${hour % 24 < 12 ? 'am' : 'pm'}` : String(hour),
  }));

/** Where an entry lies along a day that is `length` long, as `[start, size]`. */
export const placeInDay = (entry, { range, now, length, least }) => {
  const along = linear([range.from, range.to], [0, length]);
  const { from, to } = clip(spanOf(entry, now), range);
  const size = Math.max(least, along(to) - along(from));
  return [Math.min(along(from), length - size), size];
};

/** Blocks of one lane that would hide each other, like a pee and a poop, share its height. */
const stackLane = (blocks, top) => {
  const groups = [];
  for (const block of blocks) {
    const [first] = groups.at(-1) ?? [];
    const overlap = first && first.x + first.width - block.x;
    if (overlap > NARROWEST / 2) groups.at(-1).push(block);
    else groups.push([block]);
  }
  return groups.flatMap((group) => {
    const height = LANE.height / group.length;
    return group.map((block, index) => ({ ...block, y: top + index * height, height }));
  });
};

/** One day's entries, earliest first, as a drawing. `entryAt` finds the one nearest to a tap. */
export const timeBar = ({ entries, range, now, width, hour12 }) => {
  const x = linear([range.from, range.to], [0, width]);
  const topOf = (lane) => LANES.indexOf(lane) * (LANE.height + LANE.gap);
  const blocks = LANES.flatMap((lane) => {
    const own = entries.filter(({ type }) => RECORD_TYPES[type].lane === lane);
    const placed = own.map((entry) => {
      const [start, size] = placeInDay(entry, { range, now, length: width, least: NARROWEST });
      return { entry, x: start, width: size };
    });
    return stackLane(placed, topOf(lane));
  });

  const entryAt = (tap) => {
    const across = (block) => Math.max(0, block.x - tap.x, tap.x - block.x - block.width);
    const distance = (block) => Math.hypot(across(block), block.y + block.height / 2 - tap.y);
    const near = blocks.filter((block) => across(block) <= THUMB_REACH);
    return near.sort((a, b) => distance(a) - distance(b))[0]?.entry;
  };

  const anchors = ['start', 'middle', 'middle', 'middle', 'end'];
  const lanes = LANES.map((lane) => ({ x: 0, y: topOf(lane), width, height: LANE.height }));
  return {
    entryAt,
    ...drawing({ width, height: FOOT + 16 }, [
      boxes(lanes, 4, { fill: 'track' }),
      blocks.map((block) =>
        boxes([block], 3, { id: 'block', fill: RECORD_TYPES[block.entry.type].colour }),
      ),
      dateOf(now) === dateOf(range.from) &&
        line(
          [0, FOOT].map((y) => [x(now), y]),
          { stroke: 'text', strokeWidth: 1.5 },
        ),
      hourMarks(range, hour12).map(({ at, text }, index) =>
        label(text, [x(at), FOOT + 8], { textAnchor: anchors[index] }),
      ),
    ]),
  };
};
