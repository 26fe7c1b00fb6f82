import { quoted } from '../values.js';
import { TITLE, splitDays } from './days.js';
import { addRecord, splitRecord } from './records.js';
import { addSleeps } from './sleeps.js';
import { compareTotals } from './totals.js';

const LOOKED_AT = 5000;

const isSleepLine = ({ kind }) => kind === 'asleep' || kind === 'awake';

const read = (text, context) => {
  const { log, zone } = context;
  const { days, stray } = splitDays(text);
  const momentOf = ({ wall }) => zone.momentsAt(wall)[0];
  const records = days
    .flatMap((day) => day.records)
    .map((record) => ({ ...splitRecord(record), start: momentOf(record) }));
  const names = days.map(({ heading }) => heading[0]?.text.split('(')[0].trim());
  log.nameChild([...new Set(names.filter(Boolean))].slice(0, 5).join(', '));

  for (const line of [...stray, ...days.flatMap(({ heading }) => heading.slice(1))]) {
    log.at(line, () => log.skip(`${quoted(line.text)} is neither a date nor a record under one`));
  }
  for (const record of records.filter((each) => !isSleepLine(each)))
    log.at(record, () => addRecord(record, log));
  addSleeps(records, log);
  for (const day of days.filter(({ diary }) => diary.length > 0)) {
    log.at(day, () => log.diary({ start: momentOf(day), text: day.diary.join('\n').trim() }));
  }
  compareTotals(days, log.entries, context);
};

/** The reader of a PiyoLog export, which is known by its title or by the shape of its first days. */
export const findPiyoLog = (text) => {
  const start = text.slice(0, LOOKED_AT);
  const isOne =
    start.split('\n').some((line) => TITLE.test(line.trim())) ||
    splitDays(start).days.some(({ records }) => records.length > 0);
  return isOne ? { source: 'PiyoLog', name: 'all', read: (context) => read(text, context) } : null;
};
