/** Moves a row's sync clock to now, or at least on, and then to the last of `ticks` milliseconds. */
export const ticked = (db, now, ticks = 1) => ({
  clock: db.raw("greatest(?, clock + interval '1 ms') + ? * interval '1 ms'", [now, ticks - 1]),
});
