import { measurementsOf } from '@cradlenote/core/growth/measurements.js';
import { GROWTH_MEASURES } from '@cradlenote/core/growth/measures.js';
import { ofSorts } from '@cradlenote/core/notebook/sorts.js';
import { readNotebook } from './notebookQueries.js';
import { readRecord } from './records.js';

/** A baby's measurements of one kind, from birth on. */
export const readMeasurements = async (db, { babyId, measure }) => {
  const { field } = GROWTH_MEASURES[measure];
  const [baby, notebook, entries] = await Promise.all([
    readRecord(db, { kind: 'baby', id: babyId }),
    readNotebook(db, { babyId }),
    db.all(
      `SELECT id, startAt, data ->> '${field}' AS ${field} FROM entries INDEXED BY measurements
       WHERE deleted = 0 AND type IN ('weight', 'height', 'head') AND babyId = ? AND type = ?
       ORDER BY startAt`,
      [babyId, measure],
    ),
  ]);
  const [birthRecord] = ofSorts(notebook, 'birth');
  return baby ? measurementsOf({ measure, baby, birthRecord, entries }) : [];
};
