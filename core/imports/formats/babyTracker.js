// Baby Tracker by Nighp: one file for each kind of record, with units in the headers.
import { MINUTE } from '../../time.js';
import {
  addActivity,
  addNappy,
  addSleep,
  joinNotes,
  measured,
  medicine,
  nursing,
  simplify,
} from '../values.js';

const basics = (row) => ({ start: row.time('time'), note: row.text('note') });

const lasting = (row, column = 'duration') => {
  const { start, note } = basics(row);
  return { start, note, end: row.number(column) && start + row.number(column) * MINUTE };
};

const inColumn = (row, type, column) => ({
  ...measured(type, row.number(column), row.unitOf(column)),
  ...basics(row),
});

// The files of formula and of expressed milk have the same header.
const bottleType = ({ fileName, log }) => {
  if (/formula/i.test(fileName)) return 'formula';
  if (/expressed/i.test(fileName)) return 'pumpedMilk';
  return log.ask('bottles', 'What was in these bottles?', {
    formula: 'Formula',
    pumpedMilk: 'Pumped milk',
  });
};

const readNursing = (row, { log }) => {
  const [left, right, total] = ['leftduration', 'rightduration', 'total'].map((column) =>
    row.number(column),
  );
  const { start, note } = basics(row);
  const odd = total !== null && total !== left + right && `${total} min in all`;
  if (odd) log.notice(`The sides do not add up to the ${odd}`);
  const sides = nursing({ left: left * 60, right: right * 60, first: row.text('startside') });
  log.entry({ ...sides, start, note: joinNotes(odd, note) });
};

const readDiaper = (row, { log }) => {
  const said = row.text('status').toLowerCase();
  const is = (status) => [status, 'mixed'].includes(simplify(said));
  addNappy(log, { ...basics(row), said, wet: is('wet'), dirty: is('dirty') });
};

const readGrowth = (row, { log }) => {
  for (const [type, column] of Object.entries({
    weight: 'weight',
    height: 'length',
    head: 'headsize',
  })) {
    if (row.number(column)) log.entry(inColumn(row, type, column));
  }
};

// prettier-ignore
export const BABY_TRACKER = {
  source: 'Baby Tracker',
  child: (row) => row.text('baby'),
  kinds: {
    pump: { columns: ['time', 'startside', 'totalamount'], read: (row, { log }) => log.entry({ ...inColumn(row, 'pumping', 'totalamount'), ...lasting(row, 'totalduration') }) },
    nursing: { columns: ['time', 'startside', 'leftduration', 'rightduration'], read: readNursing },
    activity: { columns: ['baby', 'time', 'otheractivity'], read: (row, { log }) => addActivity(log, { name: row.text('otheractivity'), ...lasting(row) }) },
    sleep: { columns: ['baby', 'time', 'durationmin'], read: (row, { log }) => addSleep(log, lasting(row)) },
    diaper: { columns: ['baby', 'time', 'status'], read: readDiaper },
    // The dose's unit is in a column with no name.
    medication: { columns: ['baby', 'time', 'medicationname'], read: (row, { log }) => log.entry({ ...medicine(row.text('medicationname'), row.number('amount'), row.text('')), ...basics(row) }) },
    bottle: { columns: ['baby', 'time', 'amount'], read: (row, file) => file.log.entry(inColumn(row, bottleType(file), 'amount')) },
    growth: { columns: ['baby', 'time', 'length', 'weight'], read: readGrowth },
    temperature: { columns: ['baby', 'time', 'temperature'], read: (row, { log }) => log.entry(inColumn(row, 'temperature', 'temperature')) },
  },
};
