import { dayRange } from './days.js';
import { round } from './numbers.js';
import { RECORD_TYPES } from './recordTypes.js';
import { clip, nursingSeconds, sleepSpans, startsIn } from './spans.js';

const one = () => 1;
const millilitres = (entry) => entry.amountMl ?? 0;

/** What an entry adds to each total that its record type names. */
const SHARES = {
  nursingSec: nursingSeconds,
  milkMl: millilitres,
  formulaMl: millilitres,
  pumpedMilkMl: millilitres,
  pumpingMl: millilitres,
  feeds: one,
  meals: one,
  babyFood: one,
  snacks: one,
  poop: one,
  pee: one,
};

/** A minute counts once, however many sleeps cover it. */
const timeAsleep = (entries, range, now) => {
  let total = 0;
  let countedTo = range.from;
  for (const span of sleepSpans(entries, now)) {
    const { from, to } = clip(span, { from: countedTo, to: range.to });
    if (from >= to) continue;
    total += to - from;
    countedTo = to;
  }
  return total;
};

/** Every total of SHARES, and `sleepMs`, over a range. Entries outside it are passed over. */
export const totalsIn = (entries, range, now) => {
  const totals = Object.fromEntries(Object.keys(SHARES).map((name) => [name, 0]));
  for (const entry of entries) {
    if (entry.deleted || !startsIn(entry, range)) continue;
    for (const name of RECORD_TYPES[entry.type].adds) {
      totals[name] = round(totals[name] + SHARES[name](entry), 1);
    }
  }
  return { ...totals, sleepMs: timeAsleep(entries, range, now) };
};

export const totalsOn = (entries, date, now) => totalsIn(entries, dayRange(date), now);
