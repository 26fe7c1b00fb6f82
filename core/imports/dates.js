const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** A month's number, from its number or its English name. */
export const monthOf = (text) => Number(text) || MONTHS.indexOf(text.slice(0, 3).toLowerCase()) + 1;

/** `half` is `a` or `p` on a 12-hour clock. */
export const hourOf = (hour, half) =>
  half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);

/** The wall time of `[year, month, day, hour, minute, second]`, or null if no clock reads that. */
export const wallTime = (parts) => {
  const [year, month, day, hour = 0, minute = 0, second = 0] = parts.map(Number);
  const wall = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  const isReal =
    wall.getUTCMonth() === month - 1 && wall.getUTCDate() === day && minute < 60 && second < 60;
  return isReal && year > 1970 && year < 2199 ? wall.getTime() : null;
};
