export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** Twenty-four hours. A calendar day can be shorter or longer: see days.js. */
export const DAY = 24 * HOUR;

/** Records hold instants as ISO strings; arithmetic is done on epoch milliseconds. */
export const toMs = (instant) => Date.parse(instant);
export const toInstant = (ms) => new Date(ms).toISOString();
