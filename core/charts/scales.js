import { round } from '../numbers.js';

/** The function that takes the span `[from, to]` onto `[start, end]`. */
export const linear =
  ([from, to], [start, end]) =>
  (value) =>
    start + ((value - from) / (to - from)) * (end - start);

/** The multiples of `step` from the last at or below `low` to the first at or above `high`. */
export const multiplesAround = (low, high, step) => {
  const first = Math.floor(low / step);
  const length = Math.ceil(high / step) - first + 1;
  return Array.from({ length }, (_, index) => round((first + index) * step, 6));
};

/** About `count` whole, round values that enclose `low` to `high`. */
export const roundTicks = (low, high, count) => {
  const rough = Math.max(1, (high - low) / count);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * [1, 2, 5, 10].find((factor) => factor * power >= rough);
  return multiplesAround(low, Math.max(high, low + step), step);
};

export const endsOf = (ticks) => [ticks[0], ticks.at(-1)];
