// One file for each kind of record, with no names and no notes.
import { addNappy, addSleep, joinNotes, lookUp, measured } from '../values.js';

const GROWTH_COLUMNS = {
  weight: ['weightkg', 'kg'],
  height: ['heightcm', 'cm'],
  head: ['headcirccm', 'cm'],
};

const readDiaper = (row, { log }) => {
  const said = row.text('inthediaper').toLowerCase();
  const words = [row.text('color'), row.text('texture')].filter(Boolean);
  addNappy(log, {
    start: row.time('diapertime'),
    said,
    words,
    wet: /pee/.test(said),
    dirty: /poo/.test(said),
  });
};

const readBottle = (row, { log }) => {
  const [start, kind, amount] = [
    row.time('timeoffeeding'),
    row.text('milktype'),
    row.number('amountml'),
  ];
  const type = lookUp({ formula: 'formula', breastmilk: 'pumpedMilk' }, kind);
  if (type) log.entry({ ...measured(type, amount, 'ml'), start });
  else log.other(start, `Bottle: ${kind}`, amount !== null && `${amount} ml`);
};

const readSolids = (row, { log }) => {
  const amount = row.text('amount') && `${row.number('amount')} ${row.text('unittype')}`;
  const note = joinNotes(row.text('ingredients'), amount, row.text('babysreaction'));
  log.entry({ type: 'babyFood', start: row.time('timeoffeeding'), note });
};

const readGrowth = (row, { log }) => {
  for (const [type, [column, unit]] of Object.entries(GROWTH_COLUMNS)) {
    if (row.number(column))
      log.entry({ ...measured(type, row.number(column), unit), start: row.time('date') });
  }
};

export const GLOW = {
  source: 'Glow',
  // As Glow writes a time. A spreadsheet that has rewritten it may also have turned it round.
  monthFirst: /^\d\d\/\d\d\/\d{4} \d\d?:\d\d:\d\d [ap]m$/i,
  kinds: {
    diaper: { columns: ['diapertime', 'inthediaper'], read: readDiaper },
    bottle: { columns: ['timeoffeeding', 'milktype', 'amountml'], read: readBottle },
    solids: { columns: ['timeoffeeding', 'ingredients'], read: readSolids },
    sleep: {
      columns: ['begintime', 'endtime'],
      read: (row, { log }) => addSleep(log, row.span('begintime', 'endtime')),
    },
    growth: { columns: ['date', 'weightkg', 'heightcm', 'headcirc'], read: readGrowth },
  },
};
