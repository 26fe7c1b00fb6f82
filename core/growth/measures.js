import { MEASURES } from '../entryFields.js';
import { RECORD_TYPES } from '../recordTypes.js';

// Each key is also a record type. `atBirth` takes the baby and the notebook's birth record.
const ROWS = [
  { key: 'weight', short: 'Weight', atBirth: (baby) => baby.birthWeightKg },
  { key: 'height', short: 'Height', atBirth: (baby) => baby.birthLengthCm },
  { key: 'head', short: 'Head', atBirth: (baby, birthRecord) => birthRecord?.headCm },
];

/** What the growth curve plots, with the entry's `field`, its `label` and its `quantity`. */
export const GROWTH_MEASURES = Object.fromEntries(
  ROWS.map((row) => {
    const field = RECORD_TYPES[row.key].requires;
    const { label, quantity } = MEASURES[field];
    return [row.key, { ...row, field, label, quantity }];
  }),
);
