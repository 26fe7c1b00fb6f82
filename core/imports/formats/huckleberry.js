// One file for everything, whose three "condition" columns change their meaning by Type.
import { SECOND } from '../../time.js';
import {
  LeftOut,
  addActivity,
  addNappy,
  addSleep,
  joinNotes,
  lookUp,
  measured,
  medicine,
  nursing,
  quoted,
  simplify,
} from '../values.js';

const [FIRST, PLACE, LAST] = ['startcondition', 'startlocation', 'endcondition'];

const BOTTLE_TYPES = { formula: 'Formula', pumpedMilk: 'Pumped milk', other: 'Not as milk' };

/** `00:08R` is hours, minutes and a side. */
const readLength = (cell) => {
  const [, hours, minutes, side] = cell.match(/^(\d{1,3}):(\d\d)(?::\d\d)? ?([lr])?$/i) ?? [];
  return hours && { seconds: hours * 3600 + minutes * 60, side: side?.toLowerCase() };
};

const readBreast = (row) => {
  const seconds = { l: 0, r: 0 };
  for (const [column, usualSide] of [
    [FIRST, 'r'],
    [LAST, 'l'],
  ].filter(([name]) => row.text(name))) {
    const length = readLength(row.text(column));
    if (!length) throw new LeftOut(`${quoted(row.text(column))} is not a length of time`);
    seconds[length.side ?? usualSide] += length.seconds;
  }
  return nursing({ left: seconds.l, right: seconds.r });
};

const addBottle = (row, log, { start, note }) => {
  const kind = row.text(FIRST);
  const known = lookUp({ formula: 'formula', breastmilk: 'pumpedMilk' }, kind);
  const question = `How should bottles of ${kind ? quoted(kind) : 'no named kind'} count?`;
  const type = known ?? log.ask(`bottle:${simplify(kind)}`, question, BOTTLE_TYPES);
  if (type === 'other') log.other(start, `Bottle: ${kind} ${row.text(LAST)}`, note);
  else
    log.entry({
      ...measured(type, ...row.quantity(LAST)),
      start,
      note: joinNotes(!known && kind, note),
    });
};

const details = (row) => [FIRST, PLACE, LAST].map((column) => row.text(column));

const TYPES = {
  sleep: (row, log, { note }) => {
    const length = readLength(row.text('duration'))?.seconds * SECOND;
    addSleep(log, { ...row.span('start', 'end', length), note: joinNotes(...details(row), note) });
  },
  feed: (row, log, shared) =>
    simplify(row.text(PLACE)) === 'breast'
      ? log.entry({ ...readBreast(row), ...shared })
      : addBottle(row, log, shared),
  diaper: (row, log, { start, note }) => {
    const said = row.text(LAST).toLowerCase();
    const sizeOf = (what) => said.match(`${what}: ?(\\w+)`)?.[1];
    const hasRash = /rash/i.test(row.text(PLACE));
    addNappy(log, {
      start,
      said,
      wet: /pee|both/.test(said),
      dirty: /poo|both/.test(said),
      words: [row.text('duration'), row.text(FIRST), sizeOf('poo')].filter(Boolean),
      peeNote: sizeOf('pee'),
      note: joinNotes(!hasRash && row.text(PLACE), note),
    });
    if (hasRash) log.entry({ type: 'rash', start, note: row.text(PLACE) });
  },
  growth: (row, log, shared) => {
    const filled = Object.entries({ weight: FIRST, height: PLACE, head: LAST }).filter(
      ([, column]) => row.text(column),
    );
    for (const [type, column] of filled)
      log.entry({ ...measured(type, ...row.quantity(column)), ...shared });
  },
  meds: (row, log, shared) =>
    log.entry({ ...medicine(row.text(PLACE), ...row.quantity(FIRST)), ...shared }),
  temp: (row, log, shared) =>
    log.entry({ ...measured('temperature', ...row.quantity(FIRST)), ...shared }),
  solids: (row, log, { start, note }) =>
    log.entry({ type: 'babyFood', start, note: joinNotes(...details(row), note) }),
  pump: (row, log, { note }) => {
    const [[one, unit], [another, otherUnit]] = [row.quantity(FIRST), row.quantity(LAST)];
    log.entry({
      ...measured('pumping', one + another || null, unit || otherUnit),
      ...row.span('start', 'end'),
      note,
    });
  },
};

const read = (row, { log }) => {
  const [name, note] = [row.text('type'), row.text('notes')];
  const add = lookUp(TYPES, name);
  if (add) add(row, log, { start: row.time('start'), note });
  else
    addActivity(log, { name, ...row.span('start', 'end'), note: joinNotes(...details(row), note) });
};

export const HUCKLEBERRY = {
  source: 'Huckleberry',
  kinds: { all: { columns: ['type', 'duration', FIRST, PLACE, LAST], read } },
};
