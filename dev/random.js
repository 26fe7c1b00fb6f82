import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The same seed gives the same draws. */
export const createRandom = (seed) => {
  const generator = mersenne(seed);
  const between = (low, high) => low + uniformFloat64(generator) * (high - low);
  const whole = (low, high) => Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    chance: (share) => between(0, 1) < share,
    pick: (items) => items[whole(0, items.length - 1)],
  };
};
