import { z } from 'zod';
import { round } from '../numbers.js';
import { isStorable } from '../text.js';
import { toInstant, toMs } from '../time.js';
import { METRIC, QUANTITIES, unitOf } from '../units.js';

const MIN_TIME_MS = toMs('1970-01-01');
const MAX_TIME_MS = toMs('2199-12-31');
const CANONICAL_INSTANT_SUFFIX = /\.\d{3}Z$/;

/** The options of a zod refinement that carries a code of ours. */
export const coded = (code, error) => ({ error, params: { code } });

/** Counts as PostgreSQL does, so that an emoji is not two. */
export const countCharacters = (value) => [...value].length;

export const text = (max, base = z.string('Enter text')) =>
  base
    .refine(
      (value) => value.length <= max || (value.length <= 2 * max && countCharacters(value) <= max),
      coded('too_long', `Use at most ${max.toLocaleString('en')} characters`),
    )
    .refine(isStorable, coded('bad_character', 'This holds a character that cannot be saved'));

/** Trimmed text that cannot be empty. */
export const name = (max, message) => text(max, z.string(message).trim().min(1, message));

export const id = z.guid('Not a valid id').toLowerCase();

const YEAR_ERROR = coded('out_of_range', 'Check the year');

const isInSupportedRange = (value) => {
  const timeMs = toMs(value);
  return timeMs >= MIN_TIME_MS && timeMs <= MAX_TIME_MS;
};

export const date = z.iso.date('Enter a date').refine(isInSupportedRange, YEAR_ERROR);

export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a time' })
  .refine(isInSupportedRange, YEAR_ERROR)
  .transform((value) => (CANONICAL_INSTANT_SUFFIX.test(value) ? value : toInstant(toMs(value))));

export const number = ({ min, max, decimals = 0, unit = '' }) => {
  const message = `Enter ${min} to ${max} ${unit}`.trim();
  return (decimals === 0 ? z.int(message) : z.number(message))
    .refine((value) => value >= min && value <= max, coded('out_of_range', message))
    .transform((value) => round(value, decimals));
};

export const measure = ({ quantity, min, max }) =>
  number({
    min,
    max,
    decimals: QUANTITIES[quantity].storedDecimals,
    unit: unitOf(quantity, METRIC).symbol,
  });

export const oneOf = (values) => z.enum(values, `Choose one of: ${values.join(', ')}`);

/** The length is checked before the items, so that a huge list is refused at once. */
export const list = (item, max, what) =>
  z
    .custom(Array.isArray, coded('invalid_type', `Give a list of ${what}`))
    .refine((items) => items.length <= max, coded('too_many', `Give at most ${max} ${what}`))
    .pipe(z.array(item));

/** Fields that null clears, and that stay as they are when left out. */
export const clearable = (shapes) =>
  Object.fromEntries(Object.entries(shapes).map(([field, shape]) => [field, shape.nullish()]));

/** Each of the fields as null. */
export const blank = (shapes) => Object.fromEntries(Object.keys(shapes).map((key) => [key, null]));

const flag = z.boolean('Use true or false').optional();

const MOST_STAMPS = 50;

/** With `byField`, a write is merged by its `fieldStamps` rather than by its `updatedAt`. */
export const STAMPS = {
  byField: flag,
  fieldStamps: z
    .custom((stamps) => Object.keys(stamps ?? {}).length <= MOST_STAMPS, 'Too many stamps')
    .pipe(z.record(z.string().regex(/^[a-z]{1,30}$/i), instant))
    .optional(),
};

/** What every synced record carries. The server adds the authors and `syncedAt`. */
export const TRACKING = { id, updatedAt: instant, deleted: flag, ...STAMPS };
