import { merge } from '@cradlenote/core/merging.js';
import { toInstant } from '@cradlenote/core/time.js';
import * as babies from '../database/babies.js';
import { listTicks } from '../database/clock.js';
import * as records from '../database/records.js';
import * as users from '../database/users.js';
import { ApiError, idTaken } from '../errors.js';
import { versionFrom } from './versions.js';

/** Calls `step(write, index)` for each write. An ApiError that it throws becomes `write.error`. */
export const attemptEach = (writes, step) => {
  for (const [index, write] of writes.entries()) {
    try {
      step(write, index);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      write.error = error;
    }
  }
};

/** A diary day is identified by its baby and date, whatever id it was given. */
const getRecordKey = (kind, { id, babyId, ownerId, date }) =>
  `${babyId ?? ownerId} ${kind === 'diaryDay' ? date : id}`;

const buildVersion = (kind, { value, serverFields }, storedRecord = null) => ({
  ...versionFrom(kind, storedRecord, value),
  ...serverFields,
});

/** Merges `writes` into their stored records. `trx` holds the lock that returned `syncClock`. */
const mergeWrites = async (trx, kind, writes, syncClock) => {
  const versions = writes.map((write) => buildVersion(kind, write));
  const storedRecords = await records.findRivals(trx, kind, versions);
  const recordsByKey = new Map(storedRecords.map((record) => [getRecordKey(kind, record), record]));
  const ticks = listTicks(syncClock, writes.length);

  attemptEach(writes, (write, index) => {
    const key = getRecordKey(kind, versions[index]);
    const stored = recordsByKey.get(key);
    if (!stored) throw idTaken();
    const merged = merge(kind, stored, buildVersion(kind, write, stored));
    write.lost = merged === stored;
    write.stored = write.lost ? stored : { ...merged, syncedAt: ticks[index] };
    recordsByKey.set(key, write.stored);
  });

  const isChanged = (record) => !storedRecords.includes(record);
  await records.replace(trx, kind, [...recordsByKey.values()].filter(isChanged));
};

/** Stores validated writes under the sync clock of their baby, or of the caller's private pages. */
export const createRecordStore = ({ db, clock, access }) => {
  /**
   * Returns the result of `attempt`, which is nullish if its lock query refused the caller. A
   * refusal throws the membership's ApiError, or is retried if the membership has just become active.
   */
  const runAsMember = async (connection, target, attempt) => {
    const result = await attempt();
    if (result) return result;
    await access.requireMember(target.caller, target.babyId, connection);
    return runAsMember(connection, target, attempt);
  };

  const buildLockQuery = (connection, { caller: { userId }, babyId }, ticks) => {
    const options = { babyId, userId, ticks, now: toInstant(clock.now()) };
    return babyId
      ? babies.buildLockQuery(connection, options)
      : users.buildLockQuery(connection, options);
  };

  /** Inserts the writes whose record is new, and sets their `stored`. */
  const insertWrites = async (connection, target, writes) => {
    const versions = writes.map((write) => buildVersion(target.kind, write));
    const lockQuery = buildLockQuery(connection, target, writes.length);
    const syncTimes = await runAsMember(connection, target, () =>
      records.insertNew(connection, target.kind, versions, lockQuery),
    );
    for (const [index, syncedAt] of syncTimes.entries()) {
      if (syncedAt) writes[index].stored = { ...versions[index], syncedAt };
    }
  };

  const lockAndMergeWrites = async (trx, target, writes) => {
    const syncClock = await runAsMember(trx, target, async () => {
      const [lock] = await buildLockQuery(trx, target, writes.length);
      return lock?.clock;
    });
    await mergeWrites(trx, target.kind, writes, syncClock);
  };

  const upsertWrites = async (connection, target, writes) => {
    await insertWrites(connection, target, writes);
    const conflictingWrites = writes.filter(({ stored }) => !stored);
    if (conflictingWrites.length === 0) return;
    await connection.transaction((trx) => lockAndMergeWrites(trx, target, conflictingWrites));
  };

  return {
    /**
     * Atomically stores `writes`, which have `value` and `serverFields`, and sets their `stored` and
     * `lost`, or `error`. A single write is an insert or a merge, so it needs no outer transaction.
     */
    saveWrites: (target, writes) =>
      writes.length === 1
        ? upsertWrites(db, target, writes)
        : db.transaction((trx) => upsertWrites(trx, target, writes)),
  };
};
