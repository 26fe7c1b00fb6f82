import { MINUTE, toMs } from '../time.js';

export const FUTURE_LIMIT_MS = 10 * MINUTE;

/** What a rule returns when it is broken. Programs rely on `code`; parents read `message`. */
export const problem = (field, code, message) => ({ field, code, message });

/** The rule that an instant is at most 10 minutes ahead of `now`. */
export const notAhead =
  (field) =>
  (record, { now }) =>
    record[field] &&
    toMs(record[field]) > now + FUTURE_LIMIT_MS &&
    problem(field, 'clock_ahead', 'A time can be at most 10 minutes in the future');

const stampsPrecedeUpdate = ({ fieldStamps = {}, updatedAt }) =>
  Object.values(fieldStamps).some((stamp) => !(stamp <= updatedAt)) &&
  problem('fieldStamps', 'after_update', 'No stamp can be later than updatedAt');

/** The rules of every synced record's stamps. */
export const STAMP_RULES = [notAhead('updatedAt'), stampsPrecedeUpdate];

/** The context in which a record is checked for whether its fields fit each other. */
export const AT_ANY_TIME = { now: Infinity, today: '9999-12-31' };

const byField = (problems) => {
  const fields = {};
  for (const { field, code, message } of problems) fields[field] ??= { code, message };
  return fields;
};

const fromIssue = ({ path, params, code, message }) =>
  problem(path[0] ?? 'body', params?.code ?? code, message);

/**
 * Makes `check(input, context)`, which gives `{ value }`, the input cleaned, or `{ fields }`, the
 * first `{ code, message }` of each invalid field. `rules` run once every field has its shape.
 */
export const checker =
  (schema, rules = []) =>
  (input, context = {}) => {
    const parsed = schema.safeParse(input);
    const problems = parsed.success
      ? rules.map((rule) => rule(parsed.data, context)).filter(Boolean)
      : parsed.error.issues.map(fromIssue);
    return problems.length > 0 ? { fields: byField(problems) } : { value: parsed.data };
  };
