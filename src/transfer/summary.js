import { dayRange } from '@cradlenote/core/days.js';
import { GROWTH_MEASURES } from '@cradlenote/core/growth/measures.js';
import { summaryPage } from '@cradlenote/core/summary/page.js';
import { PALETTES } from '../constants/tokens.js';
import { readEntriesIn } from '../database/entryQueries.js';
import { readMeasurements } from '../database/growthQueries.js';
import { readNotebook } from '../database/notebookQueries.js';

export const buildSummary = async (db, { withPrivate, ...chosen }) => {
  const { baby, period } = chosen;
  const babyId = baby.id;
  const growth = {};
  for (const measure of Object.keys(GROWTH_MEASURES)) {
    growth[measure] = await readMeasurements(db, { babyId, measure });
  }
  const log = {
    growth,
    entries: await readEntriesIn(db, { babyId, ...dayRange(period.first, period.last) }),
    notebook: await readNotebook(db, { babyId }),
    privatePages: withPrivate && (await readNotebook(db, { babyId: null })),
  };
  return summaryPage({ ...chosen, ...log }, PALETTES.light);
};
