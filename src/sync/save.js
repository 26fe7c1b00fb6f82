import { Explained } from '@cradlenote/core/explained.js';
import { KINDS } from '@cradlenote/core/kinds.js';
import { applyEdit, merge, stampAfter, unstamped } from '@cradlenote/core/merging.js';
import { AT_ANY_TIME } from '@cradlenote/core/validation/check.js';
import * as outbox from '../database/outbox.js';
import { TABLES, clearBaby, putRecords, readRecords, removeRecord } from '../database/records.js';

const cleaned = (kind, record) => {
  const { value, fields } = KINDS[kind].check(record, AT_ANY_TIME);
  if (value) return value;
  throw new Explained(Object.values(fields)[0].message);
};

/**
 * Applies patches, each an `id` and the fields to change, and queues the records for upload. A
 * patch for an unknown id makes the record. `yielding` ones give way to any other version of it.
 * Gives the records that changed.
 */
export const saveRecords = async (tx, kind, patches, { userId, now, yielding = false }) => {
  const held = await readRecords(
    tx,
    kind,
    patches.map(({ id }) => id),
  );
  const saved = patches.flatMap((patch) => {
    const previous = held.get(patch.id);
    const start = yielding ? null : (previous ?? KINDS[kind].blank);
    const changes = cleaned(kind, { ...start, ...patch, updatedAt: stampAfter(previous, now) });
    Object.assign(changes, { createdBy: previous?.createdBy ?? userId, updatedBy: userId });
    const version = yielding ? unstamped(kind, changes) : applyEdit(kind, previous, changes);
    const record = previous ? merge(kind, previous, version) : version;
    return record === previous ? [] : [record];
  });
  await putRecords(tx, kind, saved);
  const toItem = (record) => ({
    id: record.id,
    babyId: record[TABLES[kind].home],
    base: held.get(record.id),
  });
  await outbox.enqueue(tx, kind, saved.map(toItem));
  return saved;
};

/** Gives up this phone's unsent version of a record for the server's, or for none. */
export const discardUnsent = async (tx, { kind, id }) => {
  const item = await outbox.readItem(tx, { kind, id });
  if (!item) return;
  await outbox.dequeue(tx, kind, [id]);
  if (item.base) await putRecords(tx, kind, [item.base]);
  else if (kind === 'baby') await clearBaby(tx, id);
  else await removeRecord(tx, { kind, id });
};
