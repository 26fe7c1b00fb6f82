import { formatDuration } from '../../format.js';
import { joinNotes, measured, nursing, poop } from '../values.js';
import { LENGTH, SIDE, STOOL_WORDS, lengthIn, readName, sidesIn } from './words.js';

const AMOUNT =
  /^(\d{1,6}(?:\.\d{1,6})?)\s?(ml|oz|cm|in|kg|g|lbs?|°[cf]|℃|℉)(?:\s?(\d{1,2}(?:\.\d)?)\s?oz)?(?!\S)/i;
const BRACKETED_LENGTH = new RegExp(`^\\((?:${LENGTH}|\\s?!\\s?)\\)`, 'i');
const MEASURED = ['formula', 'pumpedMilk', 'pumping', 'temperature', 'height', 'weight', 'head'];

/** What may follow each kind's name. Whatever comes after that is the note. */
const DETAILS = {
  ...Object.fromEntries(MEASURED.map((kind) => [kind, AMOUNT])),
  nursing: new RegExp(`^${SIDE}(?:\\s?[→←▶◀/]?\\ufe0e?\\s?${SIDE})?`, 'i'),
  poop: /^\([^)]{1,60}\)/,
  asleep: BRACKETED_LENGTH,
  awake: BRACKETED_LENGTH,
  walk: BRACKETED_LENGTH,
};

/** Spacing differs between layouts, so a line is split by its kind's own pattern. */
export const splitRecord = ({ words, more, ...place }) => {
  const { kind, rest } = readName(words);
  const detail = (DETAILS[kind] && rest.match(DETAILS[kind])?.[0]) ?? '';
  return {
    ...place,
    kind,
    words,
    detail,
    note: [rest.slice(detail.length), ...more].join('\n').trim(),
  };
};

const addMeasured = ({ kind, detail, start, note }, log) => {
  const [, amount, unit, ounces = 0] = detail.match(AMOUNT) ?? [];
  log.entry({ ...measured(kind, amount ? Number(amount) + ounces / 16 : null, unit), start, note });
};

const addToNotebook = ({ kind, words, start, note }, log) => {
  const [title, ...more] = note.split('\n');
  log.notebook({ sort: kind, start, title: title || words, note: joinNotes(...more) });
};

const ADDERS = {
  ...Object.fromEntries(MEASURED.map((kind) => [kind, addMeasured])),
  nursing: ({ detail, start, note }, log) => {
    const first = (/[→▶]/.test(detail) && 'left') || (/[←◀]/.test(detail) && 'right') || null;
    log.entry({ ...nursing({ ...sidesIn(detail), first }), start, note });
  },
  poop: ({ detail, start, note }, log) => {
    const words = detail.slice(1, -1).split('/').filter(Boolean);
    log.entry({
      ...poop(
        words.map((word) => STOOL_WORDS.get(word) ?? word),
        note,
      ),
      start,
    });
  },
  walk: ({ detail, start, note }, log) => {
    const length = lengthIn(detail);
    log.entry({
      type: 'walk',
      start,
      end: length && start + length,
      note,
      said: formatDuration(length),
    });
  },
  first: addToNotebook,
  // One in brackets, such as (予定), is planned and was not given.
  vaccine: (record, log) =>
    record.note.startsWith('(')
      ? log.other(record.start, `Vaccine ${record.note}`)
      : addToNotebook(record, log),
};

export const addRecord = (record, log) => {
  const { kind, start, note } = record;
  if (ADDERS[kind]) ADDERS[kind](record, log);
  else log.entry({ type: kind ?? 'other', start, note });
};
