import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import { useShownBaby } from '../context/ShownBabyContext.js';
import { keepState } from '../store/records.js';
import { selectUser } from '../store/session.js';
import { useLog } from './useLog.js';

/**
 * Gives `isNew(entry)`: whether the partner added it since this phone last looked. The marks stay
 * until the app is left. Times are the server's, so an entry that was uploaded late counts too.
 */
export const useHandover = (entries) => {
  const dispatch = useDispatch();
  const { foreground } = useServices();
  const babyId = useShownBaby().id;
  const userId = useSelector(selectUser).id;
  const seen = useLog('state', { babyId, key: 'seenUntil' });
  const [visit, setVisit] = useState({ isActive: true });
  if (visit.isActive && visit.since === undefined && seen !== undefined) {
    setVisit({ isActive: true, since: seen ?? '' });
  }

  useEffect(() => foreground.subscribe((isActive) => setVisit({ isActive })), [foreground]);

  const isPartners = ({ createdBy, updatedBy }) => createdBy !== userId && updatedBy !== userId;
  const latest = entries
    .filter(isPartners)
    .map(({ syncedAt }) => syncedAt)
    .sort()
    .pop();
  const isUnnoted = visit.since !== undefined && latest > (seen ?? '');
  useEffect(() => {
    // If this cannot be kept, the marks only show once more.
    if (isUnnoted) dispatch(keepState({ babyId, key: 'seenUntil' }, latest)).catch(() => {});
  }, [dispatch, babyId, isUnnoted, latest]);

  return (entry) => isPartners(entry) && entry.syncedAt > visit.since;
};
