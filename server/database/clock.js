import { toInstant, toMs } from '@cradlenote/core/time.js';

/** Returns `tickCount` instants, 1 ms apart, of which the last is `clock`. */
export const listTicks = (clock, tickCount) => {
  const firstTickMs = toMs(clock) - tickCount + 1;
  return Array.from({ length: tickCount }, (_, index) => toInstant(firstTickMs + index));
};

/** Moves a row's sync clock to now, or at least on, and then to the last of `ticks` milliseconds. */
export const ticked = (db, now, ticks = 1) => ({
  clock: db.raw("greatest(?, clock + interval '1 ms') + ? * interval '1 ms'", [now, ticks - 1]),
});
