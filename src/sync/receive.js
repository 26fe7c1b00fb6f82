import { diaryDayId } from '@cradlenote/core/diary.js';
import { KINDS } from '@cradlenote/core/kinds.js';
import { merge } from '@cradlenote/core/merging.js';
import { SORTS } from '@cradlenote/core/notebook/sorts.js';
import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import { dequal } from 'dequal';
import * as outbox from '../database/outbox.js';
import { putRecords } from '../database/records.js';

/** What this release can show. It passes over the rest, so a release that knows more pulls anew. */
export const VOCABULARY = [KINDS, RECORD_TYPES, SORTS].flatMap(Object.keys).sort().join();

const isKnown = ({ type, sort }) => (!type || RECORD_TYPES[type]) && (!sort || SORTS[sort]);

// The server keeps the id that a day was first given. Here a day's id follows from its date.
const underOwnId = (day) => ({ ...day, id: diaryDayId(day.babyId, day.date) });

const hasSameContent = (a, b) => dequal({ ...a, syncedAt: null }, { ...b, syncedAt: null });

/**
 * Takes in the server's versions, whether pulled, heard live or given in answer to an upload. A
 * record leaves the outbox only when the server's version holds all that ours does.
 */
export const receiveRecords = async (tx, kind, received) => {
  const records = (kind === 'diaryDay' ? received.map(underOwnId) : received).filter(isKnown);
  if (records.length === 0) return;
  const waiting = await outbox.readWaiting(
    tx,
    kind,
    records.map(({ id }) => id),
  );
  const untouched = records.filter(({ id }) => !waiting.has(id));
  await putRecords(tx, kind, untouched, { onlyIfNewer: true });

  const changedRecords = [];
  const acknowledgedIds = [];
  for (const remote of records.filter(({ id }) => waiting.has(id))) {
    const local = waiting.get(remote.id);
    const merged = merge(kind, remote, local);
    if (!hasSameContent(merged, local)) changedRecords.push(merged);
    if (merged === remote) acknowledgedIds.push(remote.id);
    else await outbox.setBase(tx, kind, remote);
  }
  await putRecords(tx, kind, changedRecords);
  await outbox.dequeue(tx, kind, acknowledgedIds);
};
