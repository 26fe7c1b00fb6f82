// What several formats say in the same words, as the fields that a collector's `entry` takes.
import { CHOICES, MEASURES } from '../entryFields.js';
import { formatDuration } from '../format.js';
import { round } from '../numbers.js';
import { RECORD_TYPES } from '../recordTypes.js';
import { normaliseText } from '../text.js';
import { toStored } from '../units.js';

/** Why a line cannot be read. Files can hold many of these, so it has no stack to collect. */
export class LeftOut {
  constructor(message) {
    this.message = message;
  }
}

export const quoted = (text) => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

export const joinNotes = (...notes) => notes.filter(Boolean).join('\n');

/** Lower-case letters and digits only, so that `Amount (oz.)` and `AMOUNT_OZ` are one name. */
export const simplify = (text) => normaliseText(text).replace(/[^a-z0-9]/g, '');

/** The row of `table` that a file's word names, if any. */
export const lookUp = (table, word) => {
  const key = simplify(word);
  return Object.hasOwn(table, key) ? table[key] : undefined;
};

// Each spelling as one of our units and a factor. `ft.in` and `lbs.oz` are decimal feet and pounds.
// prettier-ignore
const SPELLINGS = {
  volume: { ml: ['ml'], cc: ['ml'], oz: ['oz'], floz: ['oz'] },
  length: { cm: ['cm'], in: ['in'], inch: ['in'], inches: ['in'], ft: ['in', 12], ftin: ['in', 12] },
  weight: { kg: ['kg'], g: ['kg', 0.001], lb: ['lb'], lbs: ['lb'], lbsoz: ['lb'], oz: ['lb', 1 / 16] },
  temperature: { c: ['C'], f: ['F'] },
};

/** An entry of a type with one measure. In an unknown unit, it is kept only as what was said. */
export const measured = (type, amount, unit) => {
  if (amount === null) return { type };
  const [field] = RECORD_TYPES[type].fields;
  const { quantity } = MEASURES[field];
  const [ours, factor = 1] = lookUp(SPELLINGS[quantity], unit) ?? [];
  const value = ours ? toStored(quantity, amount * factor, { [quantity]: ours }) : NaN;
  return { type, [field]: value, said: `${amount} ${unit}`.trim() };
};

/** Seconds on each side. The last side follows from the `first`, or from there being only one. */
export const nursing = ({ left, right, first, last }) => {
  const ofBoth = lookUp({ left: 'right', right: 'left' }, first ?? '');
  const lastSide = left && right ? ofBoth : (left && 'left') || (right && 'right');
  return {
    type: 'nursing',
    sideLeftSec: Math.round(left ?? 0),
    sideRightSec: Math.round(right ?? 0),
    lastSide: last || lastSide || null,
    said: `left ${round(left / 60, 1)} min, right ${round(right / 60, 1)} min`,
  };
};

/** Another app's sleep without an end must not show as "sleeping since". */
export const addSleep = (log, { start, end, note }) =>
  end && end !== start
    ? log.entry({
        type: 'sleep',
        start,
        end,
        note,
        said: end < start ? 'ends before it starts' : formatDuration(end - start),
      })
    : log.other(start, 'Sleep, with no length', note);

export const medicine = (name, amount, unit) => {
  const doseUnit = Object.keys(CHOICES.doseUnit).find((key) =>
    [key, key.replace(/s$/, '')].map(simplify).includes(simplify(unit)),
  );
  const dose = amount === null ? '' : `${amount} ${unit}`.trim();
  const fits = amount > 0 && (doseUnit || !unit);
  return {
    type: 'medicine',
    medicineName: [name, !fits && dose].filter(Boolean).join(', ') || null,
    ...(fits && { doseAmount: amount, doseUnit: doseUnit ?? null }),
    said: `${name} ${dose}`.trim(),
  };
};

// prettier-ignore
const STOOL_WORDS = {
  stoolColour: Object.fromEntries(Object.keys(CHOICES.stoolColour).map((key) => [key, key])),
  stoolTexture: { runny: 'runny', run: 'runny', loose: 'runny', soft: 'soft', mushy: 'soft', mush: 'soft', formed: 'formed', solid: 'formed', hard: 'hard', mucus: 'mucus', mucusy: 'mucus' },
  stoolAmount: { trace: 'trace', small: 'small', medium: 'medium', large: 'large' },
};

/** A poop's details from the file's `words`. Those that have no field stay in its note. */
export const poop = (words, note) => {
  const details = {};
  const unplaced = words.filter((word) => {
    const field = Object.keys(STOOL_WORDS).find(
      (name) => !details[name] && lookUp(STOOL_WORDS[name], word),
    );
    if (field) details[field] = lookUp(STOOL_WORDS[field], word);
    return !field;
  });
  return { type: 'poop', ...details, note: joinNotes(...unplaced, note) };
};

/** A nappy that is both wet and dirty is two entries, and one that is neither is `said`. */
export const addNappy = (log, { start, wet, dirty, said, words = [], peeNote, note }) => {
  if (wet)
    log.entry({ type: 'pee', start, note: joinNotes(peeNote, ...(dirty ? [] : [...words, note])) });
  if (dirty) log.entry({ ...poop(words, note), start });
  if (!wet && !dirty) log.other(start, `Nappy: ${said || 'dry'}`, ...words, note);
};

/** An activity that may be one of ours by name. */
export const addActivity = (log, { name, start, end, note }) => {
  const type =
    lookUp({ bath: 'bath', baths: 'bath', walk: 'walk', walks: 'walk' }, name) ?? 'other';
  const length = end > start && formatDuration(end - start);
  if (type === 'walk') log.entry({ type, start, end: length && end, note, said: length });
  else
    log.entry({
      type,
      start,
      note: joinNotes([type === 'other' && name, length].filter(Boolean).join(': '), note),
    });
};
