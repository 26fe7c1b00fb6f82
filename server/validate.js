import { toInstant } from '@cradlenote/core/time.js';
import { checker } from '@cradlenote/core/validation/check.js';
import { z } from 'zod';
import { invalid } from './errors.js';

/** The input as one of core's checks cleans it, or else a 422. */
export const validate = (check, input, now) => {
  const { value, fields } = check(input ?? {}, { now });
  if (fields) throw invalid(fields, now && { serverTime: toInstant(now) });
  return value;
};

/** Makes a function that validates an object with these fields. */
export const reader = (shapes) => {
  const check = checker(z.object(shapes));
  return (input) => validate(check, input);
};
