import { z } from 'zod';
import { checker, problem } from './check.js';
import * as shape from './shapes.js';

const runsForwards = ({ first, last }) =>
  last < first && problem('last', 'end_before_start', 'The end cannot be before the start');

const isPast = ({ last }, { today }) =>
  last > today && problem('last', 'in_future', 'The date cannot be in the future');

/** Takes the context `{ today }`. */
export const checkPeriod = checker(z.object({ first: shape.date, last: shape.date }), [
  runsForwards,
  isPast,
]);
