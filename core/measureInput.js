// How a measure such as MEASURES.amountMl is stepped and explained in a device's units.
import { round } from './numbers.js';
import { convert, toShown, toStored, unitOf } from './units.js';

/** The limits, each rounded inwards to a number that can be typed. */
const shownLimits = ({ quantity, min, max }, units) => {
  const scale = 10 ** unitOf(quantity, units).decimals;
  const scaled = (stored) => round(convert(quantity, stored, units) * scale, 6);
  return [Math.ceil(scaled(min)) / scale, Math.floor(scaled(max)) / scale];
};

export const rangeMessage = (measure, format) => {
  const { quantity } = measure;
  const [low, high] = shownLimits(measure, format.units).map((shown) =>
    format.amount(quantity, toStored(quantity, shown, format.units)),
  );
  return `Enter ${low} to ${high}`;
};

/** The stored value one step up (1) or down (−1). A step never leaves the limits. */
export const stepMeasure = (measure, stored, direction, units) => {
  const { quantity } = measure;
  const [low, high] = shownLimits(measure, units);
  const shown = Math.min(high, Math.max(low, toShown(quantity, stored, units)));
  const next = round(shown + direction * unitOf(quantity, units).step, 3);
  return toStored(quantity, next >= low && next <= high ? next : shown, units);
};

/** The kilograms meant by a weight that was typed in grams, or null. */
export const kilogramsMeant = ({ quantity, min, max }, stored, units) => {
  const kg = round(stored / 1000, 3);
  return units[quantity] === 'kg' && kg >= min && kg <= max ? kg : null;
};
