// The WHO Child Growth Standards. At each age they give a median (M), a coefficient of
// variation (S) and the power (L) that makes the measure's spread a normal one.
import { HEAD_FOR_AGE } from './tables/head.js';
import { HEIGHT_FOR_AGE } from './tables/height.js';
import { WEIGHT_FOR_AGE } from './tables/weight.js';

export const DAYS_PER_MONTH = 30.4375;
export const LAST_STANDARD_DAY = 60 * DAYS_PER_MONTH;

const TABLES = { weight: WEIGHT_FOR_AGE, height: HEIGHT_FOR_AGE, head: HEAD_FOR_AGE };

const SHARE_OF_GIRLS = { male: 0, unspecified: 0.5, female: 1 };

const mix = (from, to, share) => from.map((value, index) => value + (to[index] - value) * share);

// Growth slows with age. Against this scale it runs nearly straight from one row to the next.
const logAge = (ageDays) => Math.log(ageDays + 3 * DAYS_PER_MONTH);

const lmsAt = ({ measure, sex, ageDays }) => {
  if (!(ageDays >= 0 && ageDays <= LAST_STANDARD_DAY)) return null;
  const table = TABLES[measure];
  const next = table.findIndex(([age], index) => index > 0 && age >= ageDays);
  const [younger, older] = [table[next - 1], table[next]];
  const [from, at, to] = [younger[0], ageDays, older[0]].map(logAge);
  const row = mix(younger, older, (at - from) / (to - from));
  return mix(row.slice(1, 4), row.slice(4), SHARE_OF_GIRLS[sex]);
};

/** The share of a normal distribution below `z`, by its power series. */
const shareBelow = (z) => {
  if (Math.abs(z) > 6) return z > 0 ? 1 : 0;
  let sum = 0;
  for (let term = z, odd = 3; Math.abs(term) > 1e-12; odd += 2) {
    sum += term;
    term *= (z * z) / odd;
  }
  return 0.5 + (sum * Math.exp((-z * z) / 2)) / Math.sqrt(2 * Math.PI);
};

/** From 0 to 100, or null at an age outside the tables. `value` is in kg or cm. */
export const growthPercentile = ({ measure, sex, ageDays, value }) => {
  const lms = lmsAt({ measure, sex, ageDays });
  if (!lms || !(value > 0)) return null;
  const [l, m, s] = lms;
  return 100 * shareBelow(((value / m) ** l - 1) / (l * s));
};

/** The kg or cm that lie `z` standard deviations from the median, at an age within the tables. */
export const growthValue = ({ measure, sex, ageDays, z }) => {
  const [l, m, s] = lmsAt({ measure, sex, ageDays });
  return m * (1 + l * s * z) ** (1 / l);
};
