// Values are stored in ml, cm, kg and °C, and converted only to be shown or typed.
import { round } from './numbers.js';

const ML_PER_OZ = 29.57;
const CM_PER_IN = 2.54;
const KG_PER_LB = 0.45359237;
const OZ_PER_LB = 16;

// Covers the storage rounding error that accumulates in the total of a dozen bottles.
const QUARTER_TOLERANCE = 0.021;

/** `storedDecimals` is enough for a value typed in either unit to read back as it was typed. */
export const QUANTITIES = {
  volume: {
    label: 'Milk',
    storedDecimals: 1,
    units: {
      ml: { symbol: 'ml', size: 1, decimals: 0, step: 10 },
      oz: { symbol: 'oz', size: ML_PER_OZ, decimals: 1, step: 0.5, quarters: true },
    },
  },
  length: {
    label: 'Length',
    storedDecimals: 2,
    units: {
      cm: { symbol: 'cm', size: 1, decimals: 1, step: 0.5 },
      in: { symbol: 'in', size: CM_PER_IN, decimals: 1, step: 0.25, quarters: true },
    },
  },
  weight: {
    label: 'Weight',
    storedDecimals: 3,
    units: {
      kg: { symbol: 'kg', size: 1, decimals: 3, step: 0.05 },
      lb: { symbol: 'lb', size: KG_PER_LB, decimals: 2, step: 1 },
    },
  },
  temperature: {
    label: 'Temperature',
    storedDecimals: 2,
    units: {
      C: { symbol: '°C', size: 1, decimals: 1, step: 0.1, padded: true },
      F: { symbol: '°F', size: 1 / 1.8, zero: 32, decimals: 1, step: 0.1, padded: true },
    },
  },
};

export const METRIC = { volume: 'ml', length: 'cm', weight: 'kg', temperature: 'C' };
export const US_CUSTOMARY = { volume: 'oz', length: 'in', weight: 'lb', temperature: 'F' };

export const unitsForRegion = (region) => (region === 'US' ? US_CUSTOMARY : METRIC);

export const unitOf = (quantity, units) => QUANTITIES[quantity].units[units[quantity]];

/** A stored value in the device's unit, unrounded, for plotting. */
export const convert = (quantity, stored, units) => {
  const { size, zero = 0 } = unitOf(quantity, units);
  return stored / size + zero;
};

export const toStored = (quantity, shown, units) => {
  const { size, zero = 0 } = unitOf(quantity, units);
  return round((shown - zero) * size, QUANTITIES[quantity].storedDecimals);
};

/** A stored value as the number to show. Bottles and tapes are marked in quarters, which stay. */
export const toShown = (quantity, stored, units) => {
  const { decimals, quarters } = unitOf(quantity, units);
  const exact = convert(quantity, stored, units);
  const quarter = Math.round(exact * 4) / 4;
  return quarters && Math.abs(exact - quarter) < QUARTER_TOLERANCE
    ? quarter
    : round(exact, decimals);
};

export const toShownText = (quantity, stored, units) => {
  const { decimals, padded } = unitOf(quantity, units);
  const shown = toShown(quantity, stored, units);
  return padded ? shown.toFixed(decimals) : String(shown);
};

export const toPoundsAndOunces = (kg) => {
  const ounces = round((kg / KG_PER_LB) * OZ_PER_LB, 1);
  return { pounds: Math.floor(ounces / OZ_PER_LB), ounces: round(ounces % OZ_PER_LB, 1) };
};

export const fromPoundsAndOunces = (pounds, ounces) =>
  toStored('weight', pounds + ounces / OZ_PER_LB, US_CUSTOMARY);
