import { readBabies } from '../database/babyQueries.js';
import { readGlance } from '../database/entryQueries.js';
import { widgetSnapshot } from './snapshot.js';

/** The widget's snapshot of the selected baby, or null if there is none. */
export const readSnapshot = async ({ db, settings, format, now }) => {
  const babies = await readBabies(db);
  const baby = babies.find(({ id }) => id === settings.babyId) ?? babies[0];
  if (!baby) return null;
  const glance = await readGlance(db, { babyId: baby.id });
  return widgetSnapshot({ baby, settings, format, now, ...glance });
};
