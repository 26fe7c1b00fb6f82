// PiyoLog prints each day's totals. They are never imported, only compared with ours.
import { plural } from '../../format.js';
import { round } from '../../numbers.js';
import { startsIn } from '../../spans.js';
import { DAY, MINUTE, toInstant, toMs } from '../../time.js';
import { totalsIn } from '../../totals.js';
import { measured } from '../values.js';
import { lengthIn, sidesIn } from './words.js';

const volume = (text) => {
  const [, amount = 0, unit = 'ml'] = text.match(/(\d{1,6}(?:\.\d{1,3})?)\s?(ml|oz)/i) ?? [];
  return measured('formula', Number(amount), unit).amountMl;
};

const sides = (text) => ({ left: sidesIn(text).left / 60, right: sidesIn(text).right / 60 });

const LINES = [
  ['母乳合計|母乳共|total breastfeeding time', sides],
  ['ミルク合計|配方奶共|had formula', (text) => ({ formula: volume(text) })],
  ['搾母乳合計|瓶喂母乳共|expressed breast milk', (text) => ({ expressed: volume(text) })],
  ['睡眠合計|睡觉共|total sleep', (text) => ({ sleep: lengthIn(text) / MINUTE })],
  ['おしっこ合計|尿尿共|pee', (text) => ({ pee: parseInt(text, 10) })],
  ['うんち合計|便便共|poop', (text) => ({ poop: parseInt(text, 10) })],
].map(([labels, read]) => [
  new RegExp(
    `^(?:${labels})\\s{1,20}((?:[左L]\\s?)?\\d{1,4}\\s?(?:[^\\s\\w]|times|[hm]\\b|h\\d).{0,30})$`,
    'i',
  ),
  read,
]);

/** The figures on a line of totals, or nothing if it is another kind of line. */
export const readTotal = (text) => {
  const [line, read] = LINES.find(([pattern]) => pattern.test(text)) ?? [];
  return read?.(text.match(line)[1]);
};

// PiyoLog counts seconds that it does not print, so a side can be a minute off.
const CHECKED = {
  left: { name: 'minutes on the left', slack: 1 },
  right: { name: 'minutes on the right', slack: 1 },
  formula: { name: 'ml of formula', slack: 0.9 },
  expressed: { name: 'ml of pumped milk', slack: 0.9 },
  sleep: { name: 'minutes of sleep', slack: 1 },
  pee: { name: 'pees', slack: 0 },
  poop: { name: 'poops', slack: 0 },
};

const ourFigures = (entries, range) => {
  const { formulaMl, pumpedMilkMl, sleepMs, pee, poop } = totalsIn(entries, range, range.to);
  const minutes = (field) =>
    entries
      .filter((entry) => startsIn(entry, range))
      .reduce((sum, entry) => sum + (entry[field] ?? 0) / 60, 0);
  return {
    left: minutes('sideLeftSec'),
    right: minutes('sideRightSec'),
    formula: formulaMl,
    expressed: pumpedMilkMl,
    sleep: sleepMs / MINUTE,
    pee,
    poop,
  };
};

export const compareTotals = (days, entries, { log, zone }) => {
  const dayNumber = (moment) => Math.floor(moment / DAY);
  const byDay = {};
  for (const entry of entries) (byDay[dayNumber(toMs(entry.startAt))] ??= []).push(entry);
  const logged = new Set(days.filter(({ records }) => records.length > 0).map(({ wall }) => wall));
  const printed = days.filter(({ totals }) => Object.keys(totals).length > 0);

  const differing = printed.filter((day) => {
    const [from, to] = [day.wall, day.wall + DAY].map((wall) => zone.momentsAt(wall)[0]);
    const ours = ourFigures(
      [-1, 0, 1, 2].flatMap((off) => byDay[dayNumber(from) + off] ?? []),
      { from, to },
    );
    // A night's sleep is complete only with the next day, and is misprinted at a clock change.
    const hasWholeSleep = logged.has(day.wall + DAY) && to - from === DAY;
    const differences = Object.entries(day.totals)
      .filter(
        ([key, theirs]) =>
          (key !== 'sleep' || hasWholeSleep) && Math.abs(theirs - ours[key]) > CHECKED[key].slack,
      )
      .map(
        ([key, theirs]) => `${theirs} ${CHECKED[key].name} where we count ${round(ours[key], 1)}`,
      );
    if (differences.length > 0)
      log.at(day, () =>
        log.notice(
          `For ${toInstant(day.wall).slice(0, 10)}, PiyoLog gives ${differences.join(', and ')}`,
        ),
      );
    return differences.length > 0;
  });
  log.notice(
    `Our totals agree with PiyoLog's on ${printed.length - differing.length} of ${plural(printed.length, 'day')}`,
  );
};
