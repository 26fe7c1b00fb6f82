import { round } from './numbers.js';

/** The measured fields of an entry, with their limits in stored units. */
export const MEASURES = {
  amountMl: { label: 'Amount', quantity: 'volume', min: 1, max: 400 },
  tempC: { label: 'Temperature', quantity: 'temperature', min: 34, max: 43 },
  heightCm: { label: 'Height', quantity: 'length', min: 30, max: 130 },
  weightKg: { label: 'Weight', quantity: 'weight', min: 1, max: 40 },
  headCm: { label: 'Head size', quantity: 'length', min: 15, max: 65 },
};

/** The fields of an entry that hold one of a few values, each with its label. */
export const CHOICES = {
  lastSide: { left: 'Left', right: 'Right' },
  doseUnit: { ml: 'ml', mg: 'mg', drops: 'drops', puffs: 'puffs', tablets: 'tablets', IU: 'IU' },
  stoolColour: {
    yellow: 'Yellow',
    orange: 'Orange',
    brown: 'Brown',
    green: 'Green',
    black: 'Black',
    red: 'Red',
    white: 'White',
  },
  stoolTexture: { runny: 'Runny', soft: 'Soft', formed: 'Formed', hard: 'Hard', mucus: 'Mucus' },
  stoolAmount: { trace: 'Trace', small: 'Small', medium: 'Medium', large: 'Large' },
};

export const FEVER_C = 38;

/** Judged on the figure that is shown, so that 38.0 is never written without the mark. */
export const isFever = (tempC) => round(tempC, 1) >= FEVER_C;
