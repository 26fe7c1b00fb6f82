import { HOUR, MINUTE } from '../../time.js';
import { addSleep, joinNotes } from '../values.js';
import { lengthIn } from './words.js';

/**
 * A sleep is built from its waking line, which gives its length: the line on which it began can be
 * in another file. That line only adds its note, and is reported if no waking accounts for it.
 */
export const addSleeps = (records, log) => {
  const open = new Set(records.filter(({ kind }) => kind === 'asleep'));
  const byStart = new Map([...open].map((record) => [record.start, record]));
  const leaveOut = ({ start, note }, reason) => {
    log.skip(reason);
    if (note) log.other(start, note);
  };

  for (const waking of records.filter(({ kind }) => kind === 'awake')) {
    log.at(waking, () => {
      if (!/\d/.test(waking.detail)) return leaveOut(waking, 'A waking with no sleep before it');
      const start = waking.start - lengthIn(waking.detail);
      const falling = [0, MINUTE, -MINUTE, HOUR, -HOUR]
        .map((off) => byStart.get(start + off))
        .find((record) => open.has(record) && record.start <= waking.start);
      open.delete(falling);
      return addSleep(log, {
        start,
        end: waking.start,
        note: joinNotes(falling?.note, waking.note),
      });
    });
  }
  for (const falling of open) {
    log.at(falling, () =>
      leaveOut(falling, 'A sleep with no waking in this file. A later file may complete it'),
    );
  }
};
