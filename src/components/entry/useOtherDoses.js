import { useLog } from '../../hooks/useLog.js';

const MOST_DOSES = 200;

/** The baby's latest medicine entries, newest first, without the one that is being written. */
export const useOtherDoses = ({ id, babyId }) =>
  useLog('entriesOfType', { babyId, type: 'medicine', limit: MOST_DOSES })?.filter(
    (dose) => dose.id !== id,
  ) ?? [];
