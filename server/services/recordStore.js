import { merge } from '@cradlenote/core/merging.js';
import { toInstant } from '@cradlenote/core/time.js';
import * as babies from '../database/babies.js';
import { listTicks } from '../database/clock.js';
import * as records from '../database/records.js';
import * as users from '../database/users.js';
import { ApiError, idTaken } from '../errors.js';
import { versionFrom } from './versions.js';

/** Returns the writes for which `step(write, index)` succeeds. The others get its ApiError. */
export const attemptEach = (writes, step) =>
  writes.filter((write, index) => {
    try {
      step(write, index);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      write.error = error;
      return false;
    }
  });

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
  const buildLockQuery = (connection, { caller: { userId }, babyId }, ticks) => {
    const options = { babyId, userId, ticks, now: toInstant(clock.now()) };
    return babyId
      ? babies.buildLockQuery(connection, options)
      : users.buildLockQuery(connection, options);
  };

  /** Inserts the writes whose record is new, and returns the others. */
  const insertNew = async (target, writes) => {
    const { caller, kind, babyId } = target;
    const versions = writes.map((write) => buildVersion(kind, write));
    const lockQuery = buildLockQuery(db, target, writes.length);
    const syncTimes = await records.insertNew(db, kind, versions, lockQuery);
    if (!syncTimes) {
      // This throws the reason for the refusal, unless the membership has just become active.
      await access.requireMember(caller, babyId);
      return insertNew(target, writes);
    }
    for (const [index, syncedAt] of syncTimes.entries()) {
      if (syncedAt) writes[index].stored = { ...versions[index], syncedAt };
    }
    return writes.filter(({ stored }) => !stored);
  };

  const mergeExisting = (target, writes) => {
    const { caller, kind, babyId } = target;
    const mergeUnderLock = (trx, lock) => mergeWrites(trx, kind, writes, lock.clock);
    if (babyId) return access.underLock(caller, babyId, mergeUnderLock, writes.length);
    return db.transaction(async (trx) => {
      const [lock] = await buildLockQuery(trx, target, writes.length);
      await mergeUnderLock(trx, lock);
    });
  };

  return {
    /** Takes writes with `value` and `serverFields`, and sets their `stored` and `lost`, or `error`. */
    saveWrites: async (target, writes) => {
      const conflictingWrites = await insertNew(target, writes);
      if (conflictingWrites.length > 0) await mergeExisting(target, conflictingWrites);
    },
  };
};
