import { draftEntry } from '@cradlenote/core/newEntry.js';
import { useState } from 'react';
import EntryForm from '../../components/entry/EntryForm.js';
import { useServices } from '../../context/ServicesContext.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLog } from '../../hooks/useLog.js';
import { useShownDate } from '../../hooks/useShownDate.js';
import { newId } from '../../utils/newId.js';

/** The entry has its id from the moment the sheet opens, so Save can only ever make one. */
const QuickEntry = ({ babyId, type, last }) => {
  const { clock } = useServices();
  const { units } = useFormat();
  const { date } = useShownDate();
  const [draft] = useState(() => ({
    id: newId(),
    babyId,
    ...draftEntry({ type, date, last, units, now: clock.now() }),
  }));
  return <EntryForm base={draft} />;
};

/** Takes a `type` for Quick Entry, or an `id` and perhaps first `changes` for Edit Entry. */
const EntryScreen = ({ route }) => {
  const { id, type, changes } = route.params;
  const babyId = useShownBaby().id;
  const stored = useLog('record', id ? { kind: 'entry', id } : null);
  const glance = useLog('glance', id ? null : { babyId });
  if (stored) return <EntryForm key={id} base={stored} firstChanges={changes} />;
  return glance && <QuickEntry key={type} babyId={babyId} type={type} last={glance.latest[type]} />;
};

export default EntryScreen;
