// One wide file, in which each type has columns of its own, named `[Type] Field`.
import { MINUTE, SECOND } from '../../time.js';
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
import { createZone, isTimeZone } from '../zone.js';

/** A spreadsheet rounds the epoch to 1.75E+12, which leaves the written time and the row's zone. */
const timeOf = (row, column, { settled, zone: chosenZone }) => {
  const epoch = row.text(`${column}epoch`).replace(/[.,]0{1,2}$|[\s.,'’]/g, '');
  if (/^\d{12,13}$/.test(epoch)) return Number(epoch);
  if (!row.text(column)) return null;
  const name = row.text('timezone');
  if (!settled.has(name)) settled.set(name, isTimeZone(name) ? createZone(name) : chosenZone);
  return settled.get(name).momentsAt(row.file.readTime(row.text(column)).wall)[0];
};

/** A row's own columns, without the name of its type before them. */
const fieldsOf = (row, file) => {
  const own = (field) => simplify(row.text('type')) + field;
  const text = (field) => row.text(own(field));
  const number = (field) => row.number(own(field));
  return {
    text,
    number,
    measure: (type, field) => measured(type, number(field), text(`${field}unit`)),
    end: (start) =>
      timeOf(row, own('enddatetime'), file) ??
      (number('duration') && start + number('duration') * SECOND),
  };
};

const addBreast = ({ text, number }, log, shared) => {
  const side = (field) =>
    text(field)
      .toLowerCase()
      .match(/^left|^right/)?.[0];
  const sides = { left: number('leftduration'), right: number('rightduration') };
  log.entry({
    ...nursing({ ...sides, first: side('beginside'), last: side('endside') }),
    ...shared,
  });
};

const addBottles = ({ text, number, measure }, log, { start, note }) => {
  const parts = Object.entries({ pumpedMilk: 'breastmilkvolume', formula: 'formulavolume' }).filter(
    ([, field]) => number(field),
  );
  const whole = [/formula/i.test(text('type')) ? 'formula' : 'pumpedMilk', 'volume'];
  const isMixed = parts.length === 0 && simplify(text('type')) === 'breastmilkformula';
  for (const [type, field] of parts.length > 0 ? parts : [whole]) {
    const about = [isMixed && 'Breast milk and formula', type === 'formula' && text('formulaname')];
    log.entry({ ...measure(type, field), start, note: joinNotes(...about, note) });
  }
};

const addToNotebook =
  (sort, field, name) =>
  ({ text }, log, shared) =>
    log.notebook({ sort, title: text(field) || name, ...shared });

const TYPES = {
  breastfeed: addBreast,
  bottlefeed: addBottles,
  combofeed: (...args) => [addBreast, addBottles].forEach((add) => add(...args)),
  sleep: ({ end }, log, shared) => addSleep(log, { ...shared, end: end(shared.start) }),
  diaper: ({ text }, log, { start, note }) => {
    const said = text('type').toLowerCase();
    const words = `${text('dirtycolor')} ${text('dirtytexture')}`
      .toLowerCase()
      .split(' ')
      .filter(Boolean);
    const detail = text('detail').replace(/rash/i, '').trim();
    addNappy(log, {
      start,
      said,
      words,
      wet: /wet/.test(said),
      dirty: /dirty/.test(said),
      note: joinNotes(detail, note),
    });
    if (/rash/i.test(text('detail'))) log.entry({ type: 'rash', start });
  },
  growth: ({ number, measure }, log, shared) => {
    for (const [type, field] of Object.entries({
      weight: 'weight',
      height: 'height',
      head: 'headsize',
    })) {
      if (number(field)) log.entry({ ...measure(type, field), ...shared });
    }
  },
  medical: ({ text, number, measure }, log, shared) => {
    for (const line of text('medication')
      .split('\n')
      .map((each) => each.trim())
      .filter(Boolean)) {
      const [dose = '', amount, unit = ''] =
        line.match(/, (\d{1,9}(?:\.\d{1,9})?) \((\w{1,20})\)$/) ?? [];
      const name = line.slice(0, line.length - dose.length);
      log.entry({ ...medicine(name, amount ? Number(amount) : null, unit), ...shared });
    }
    if (number('temperature')) log.entry({ ...measure('temperature', 'temperature'), ...shared });
  },
  solidfeed: ({ text }, log, { start, note }) =>
    log.entry({ type: 'babyFood', start, note: joinNotes(text('meal'), text('food'), note) }),
  pump: ({ number, measure, end }, log, shared) => {
    const fields = number('totalvolume')
      ? ['totalvolume']
      : ['leftvolume', 'rightvolume'].filter(number);
    const total = fields.reduce((sum, field) => sum + measure('pumping', field).amountMl, 0);
    log.entry({ ...measured('pumping', total || null, 'ml'), ...shared, end: end(shared.start) });
  },
  routine: ({ text }, log, shared) =>
    addActivity(log, { name: text('routine') || 'Routine', ...shared }),
  vaccine: addToNotebook('vaccine', 'vaccine', 'Vaccine'),
  milestone: addToNotebook('first', 'milestone', 'Milestone'),
  babyfirst: addToNotebook('first', 'babyfirst', 'A first'),
};

const read = (row, file) => {
  const type = row.text('type');
  if (simplify(type) === 'profile')
    throw new LeftOut("It is the child's profile, and not an entry");
  const start = timeOf(row, 'startdatetime', file);
  if (!start) throw new LeftOut('It has no time');
  // The notebook needs only the day as the family saw it, which the written time begins with.
  const day = Date.parse(row.text('startdatetime').match(/^\d{4}-\d\d-\d\d/)?.[0]);
  Object.assign(row, {
    key: row.text('activitykey') || String(Math.floor(start / MINUTE)),
    wall: day || start,
  });

  const shared = { start, note: row.text('note') };
  const add = lookUp(TYPES, type);
  const ownCells = () =>
    row.cells.filter((cell, index) => row.file.names[index]?.startsWith(simplify(type)));
  if (add) add(fieldsOf(row, file), file.log, shared);
  else file.log.other(start, type, ...ownCells(), shared.note);
};

export const NARA = {
  source: 'Nara',
  child: (row) => row.text('profilename'),
  kinds: { all: { columns: ['type', 'startdatetimeepoch', 'activitykey'], read } },
};
