// A wall time is what a clock read, held as the moment at which a clock in UTC reads the same.
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { Explained } from '../explained.js';
import { DAY, toInstant } from '../time.js';

export const isTimeZone = (name) => Boolean(name) && !Number.isNaN(getTimezoneOffset(name, 0));

/** Gives `momentsAt(wall)`: the moments at which a zone's clock read that, two in a repeated hour. */
export const createZone = (timeZone) => {
  if (!isTimeZone(timeZone)) throw new Explained('Enter a time zone such as Europe/London');
  // Asking the zone is slow, so it is asked about each row only on days near a clock change.
  const offsets = new Map();
  const offsetOn = (day) => {
    if (!offsets.has(day)) offsets.set(day, getTimezoneOffset(timeZone, new Date(day * DAY)));
    return offsets.get(day);
  };

  const momentsAt = (wall) => {
    const day = Math.floor(wall / DAY);
    const [before, after] = [wall - offsetOn(day - 2), wall - offsetOn(day + 3)];
    if (before === after) return [before];
    const reading = toInstant(wall).slice(11, 16);
    const real = [before, after].filter(
      (moment) => formatInTimeZone(moment, timeZone, 'HH:mm') === reading,
    );
    return real.length > 0 ? real : [before];
  };

  return { momentsAt };
};
