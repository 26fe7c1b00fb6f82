/**
 * One row a record type, in the grid's default order.
 *
 * - `icon` names a Material Community icon, and `colour` a role of the palette.
 * - `fields` are the entry's fields that the form offers, beside its time and note.
 * - `adds` names the totals that it counts towards. A type that adds to `feeds` moves the reminder.
 * - `instant` types are logged by a long press. `lane` is the row of the time bar.
 */
// prettier-ignore
const ROWS = [
  { key: 'nursing', label: 'Nursing', icon: 'mother-nurse', colour: 'accent', lane: 'food', fields: ['sideLeftSec', 'sideRightSec', 'lastSide'], adds: ['nursingSec', 'feeds'] },
  { key: 'formula', label: 'Formula', icon: 'baby-bottle', colour: 'milk', lane: 'food', fields: ['amountMl'], adds: ['milkMl', 'formulaMl', 'feeds'], instant: true },
  { key: 'pumpedMilk', label: 'Pumped milk', short: 'Pumped', icon: 'baby-bottle-outline', colour: 'milk', lane: 'food', fields: ['amountMl'], adds: ['milkMl', 'pumpedMilkMl', 'feeds'], instant: true },
  { key: 'sleep', label: 'Sleep', icon: 'sleep', colour: 'sleep', lane: 'sleep', fields: ['endAt'], instant: true },
  { key: 'pee', label: 'Pee', icon: 'water', colour: 'primary', adds: ['pee'], instant: true },
  { key: 'poop', label: 'Poop', icon: 'emoticon-poop', colour: 'poop', fields: ['stoolColour', 'stoolTexture', 'stoolAmount'], adds: ['poop'], instant: true },
  { key: 'temperature', label: 'Temperature', short: 'Temp', icon: 'thermometer', colour: 'health', fields: ['tempC'], requires: 'tempC' },
  { key: 'bath', label: 'Bath', icon: 'bathtub', colour: 'care', instant: true },
  { key: 'medicine', label: 'Medicine', icon: 'pill', colour: 'health', fields: ['medicineName', 'doseAmount', 'minGapMin'] },
  { key: 'babyFood', label: 'Baby food', icon: 'bowl-mix', colour: 'care', lane: 'food', adds: ['meals', 'babyFood'] },
  { key: 'snack', label: 'Snack', icon: 'food-apple', colour: 'care', lane: 'food', adds: ['meals', 'snacks'] },
  { key: 'walk', label: 'Walk', icon: 'baby-carriage', colour: 'care', fields: ['endAt'], instant: true },
  { key: 'weight', label: 'Weight', icon: 'scale', colour: 'primary', fields: ['weightKg'], requires: 'weightKg' },
  { key: 'height', label: 'Height', icon: 'human-male-height', colour: 'primary', fields: ['heightCm'], requires: 'heightCm' },
  { key: 'head', label: 'Head size', icon: 'tape-measure', colour: 'primary', fields: ['headCm'], requires: 'headCm' },
  { key: 'pumping', label: 'Pumping', icon: 'cup-water', colour: 'accent', fields: ['amountMl'], adds: ['pumpingMl'] },
  { key: 'cough', label: 'Coughing', icon: 'lungs', colour: 'health' },
  { key: 'rash', label: 'Rash', icon: 'dots-hexagon', colour: 'health' },
  { key: 'vomit', label: 'Vomiting', icon: 'emoticon-sick', colour: 'health' },
  { key: 'injury', label: 'Injury', icon: 'bandage', colour: 'health' },
  { key: 'hospital', label: 'Hospital visit', short: 'Hospital', icon: 'hospital-building', colour: 'health' },
  { key: 'other', label: 'Other', icon: 'pencil', colour: 'muted' },
];

const DEFAULTS = { lane: 'care', fields: [], adds: [], instant: false };

export const RECORD_TYPES = Object.fromEntries(
  ROWS.map((row) => [row.key, { ...DEFAULTS, short: row.label, ...row }]),
);

export const TYPE_KEYS = Object.keys(RECORD_TYPES);

export const FEED_TYPES = TYPE_KEYS.filter((key) => RECORD_TYPES[key].adds.includes('feeds'));
