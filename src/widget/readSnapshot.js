import { readBabies } from '../database/babyQueries.js';
import { readLastOfType } from '../database/deviceQueries.js';
import { readGlance } from '../database/entryQueries.js';
import { widgetSnapshot } from './snapshot.js';

const readSelectedBaby = async ({ db, deviceState }) => {
  const babies = await readBabies(db);
  const selectedId = await deviceState.get('selectedBabyId');
  return babies.find(({ id }) => id === selectedId) ?? babies[0];
};

const readLastNappy = async (db, babyId) => {
  const poop = await readLastOfType(db, babyId, 'poop');
  const pee = await readLastOfType(db, babyId, 'pee');
  return !poop || pee?.startAt > poop.startAt ? pee : poop;
};

/** The widget's snapshot of the selected baby, or null if there is none. */
export const readSnapshot = async ({ logbook, settings, format, now }) => {
  const baby = logbook.user && (await readSelectedBaby(logbook));
  if (!baby) return null;
  const glance = await readGlance(logbook.db, baby.id);
  const lastNappy = await readLastNappy(logbook.db, baby.id);
  return widgetSnapshot({ baby, settings, format, now, lastNappy, ...glance });
};
