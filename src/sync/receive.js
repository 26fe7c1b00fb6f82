import { diaryDayId } from '@cradlenote/core/diary.js';
import { KINDS } from '@cradlenote/core/kinds.js';
import { merge } from '@cradlenote/core/merging.js';
import { SORTS } from '@cradlenote/core/notebook/sorts.js';
import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import * as outbox from '../database/outbox.js';
import { putRecords } from '../database/records.js';

/** What this release can show. It passes over the rest, so a release that knows more pulls anew. */
export const VOCABULARY = [KINDS, RECORD_TYPES, SORTS].flatMap(Object.keys).sort().join();

const isKnown = ({ type, sort }) => (!type || RECORD_TYPES[type]) && (!sort || SORTS[sort]);

// The server keeps the id that a day was first given. Here a day's id follows from its date.
const underOwnId = (day) => ({ ...day, id: diaryDayId(day.babyId, day.date) });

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

  const meetings = records
    .filter(({ id }) => waiting.has(id))
    .map((theirs) => ({ theirs, merged: merge(kind, theirs, waiting.get(theirs.id)) }));
  await putRecords(
    tx,
    kind,
    meetings.map(({ merged }) => merged),
  );
  const settled = [];
  for (const { theirs, merged } of meetings) {
    if (merged === theirs) settled.push(theirs.id);
    else await outbox.setBase(tx, kind, theirs);
  }
  await outbox.dequeue(tx, kind, settled);
};
