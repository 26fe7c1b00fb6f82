// One file for each model. No measurement has a unit, so the values or the parent must tell.
import { MEASURES } from '../../entryFields.js';
import { RECORD_TYPES } from '../../recordTypes.js';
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
  simplify,
} from '../values.js';

const UNITS = {
  volume: ['ml', 'oz'],
  length: ['cm', 'in'],
  weight: ['kg', 'lb', 'g'],
  temperature: ['°C', '°F'],
};

/** Asks only if the file's values would be possible in more than one unit. */
const settleUnit = (type, column, { rows, log }) => {
  const [field] = RECORD_TYPES[type].fields;
  const { label, quantity, min, max } = MEASURES[field];
  const values = rows
    .filter((row) => /^\d+([.,]\d+)?$/.test(row.text(column)))
    .map((row) => row.number(column));
  const countFits = (unit) =>
    values
      .map((value) => measured(type, value, unit)[field])
      .filter((stored) => stored >= min && stored <= max).length;
  const counts = UNITS[quantity].map(countFits);
  const likely = UNITS[quantity].filter((unit, index) => counts[index] >= Math.max(...counts) / 2);
  const question = `In which unit is the ${label.toLowerCase()}, such as ${values[0]}?`;
  return likely.length === 1
    ? likely[0]
    : log.ask('unit', question, Object.fromEntries(likely.map((unit) => [unit, unit])));
};

const inColumn = (type, column, row, file) => {
  const amount = row.number(column);
  if (amount !== null && !file.settled.has(column))
    file.settled.set(column, settleUnit(type, column, file));
  return measured(type, amount, file.settled.get(column));
};

const basics = (row) => ({
  start: row.time(['start', 'time', 'date'].find((column) => row.text(column)) ?? 'time'),
  note: row.text('notes'),
});

const measuring = (type, column) => (row, file) =>
  file.log.entry({ ...basics(row), ...inColumn(type, column, row, file) });

const readFeeding = (row, file) => {
  const { log } = file;
  const { start, end = start } = row.span('start', 'end');
  const kind = simplify(row.text('type'));
  const withAmount = joinNotes(
    row.text('amount') && `Amount: ${row.number('amount')}`,
    row.text('notes'),
  );
  const shareLeft = lookUp({ leftbreast: 1, bothbreasts: 0.5, rightbreast: 0 }, row.text('method'));
  if (kind === 'solidfood') return log.entry({ type: 'babyFood', start, note: withAmount });
  if (shareLeft !== undefined) {
    const seconds = (end - start) / SECOND;
    const left = Math.round(seconds * shareLeft);
    const halved = shareLeft === 0.5 && 'Both breasts: the time is halved between them';
    return log.entry({
      ...nursing({ left, right: seconds - left }),
      start,
      note: joinNotes(halved, withAmount),
    });
  }
  const type = lookUp(
    { formula: 'formula', breastmilk: 'pumpedMilk', fortifiedbreastmilk: 'pumpedMilk' },
    kind,
  );
  if (!type) return log.other(start, `Feeding: ${row.text('type')}`, withAmount);
  const note = joinNotes(kind.startsWith('fortified') && 'Fortified', row.text('notes'));
  return log.entry({ ...inColumn(type, 'amount', row, file), start, note });
};

const readChange = (row, { log }) => {
  const [wet, dirty] = ['wet', 'solid'].map((column) => /^(1|true|yes)/i.test(row.text(column)));
  const words = [row.text('color'), row.text('amount') && `Amount: ${row.number('amount')}`].filter(
    Boolean,
  );
  addNappy(log, { ...basics(row), wet, dirty, words });
};

const noEntries = (what) => () => {
  throw new LeftOut(`It is ${what}, and not an entry`);
};

// prettier-ignore
export const BABY_BUDDY = {
  source: 'Baby Buddy',
  child: (row) => `${row.text('childfirstname')} ${row.text('childlastname')}`.trim() || (row.text('childid') && `child ${row.text('childid')}`),
  kinds: {
    feeding: { columns: ['childid', 'start', 'method'], read: readFeeding },
    change: { columns: ['childid', 'wet', 'solid'], read: readChange },
    sleep: { columns: ['childid', 'start', 'nap'], read: (row, { log }) => addSleep(log, { ...basics(row), ...row.span('start', 'end') }) },
    temperature: { columns: ['childid', 'temperature'], read: measuring('temperature', 'temperature') },
    weight: { columns: ['childid', 'weight'], read: measuring('weight', 'weight') },
    height: { columns: ['childid', 'height'], read: measuring('height', 'height') },
    head: { columns: ['childid', 'headcircumference'], read: measuring('head', 'headcircumference') },
    medication: { columns: ['childid', 'name', 'dosage'], read: (row, { log }) => log.entry({ ...basics(row), ...medicine(row.text('name'), row.number('dosage'), row.text('dosageunit')) }) },
    tummyTime: { columns: ['childid', 'start', 'milestone'], read: (row, { log }) => addActivity(log, { name: 'Tummy time', ...row.span('start', 'end'), note: row.text('milestone') }) },
    pumping: { columns: ['childid', 'amount'], read: measuring('pumping', 'amount') },
    bmi: { columns: ['childid', 'bmi'], read: noEntries('a BMI') },
    note: { columns: ['childid', 'note', 'time'], read: (row, { log }) => log.other(row.time('time'), row.text('note')) },
    child: { columns: ['firstname', 'lastname', 'birthdate'], read: noEntries("a child's profile") },
    tag: { columns: ['name', 'slug', 'color'], read: noEntries('a tag') },
  },
};
