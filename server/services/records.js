import { KINDS } from '@cradlenote/core/kinds.js';
import { merge } from '@cradlenote/core/merging.js';
import { toInstant, toMs } from '@cradlenote/core/time.js';
import * as records from '../database/records.js';
import * as users from '../database/users.js';
import { ApiError, idTaken, invalidField } from '../errors.js';
import { validate } from '../validate.js';
import { believedAuthors } from './restore.js';
import { versionFrom } from './versions.js';

/** Runs `step` on each write that is still going. One that is refused keeps its `error`. */
const attemptEach = (writes, step) =>
  writes.filter((write) => {
    try {
      step(write);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      write.error = error;
      return false;
    }
  });

/** A diary day is one baby's date, whatever id it was given. */
const placeOf = (kind, { id, babyId, ownerId, date }) =>
  `${babyId ?? ownerId} ${kind === 'diaryDay' ? date : id}`;

/** Most writes are new records, so they are tried as that first. Gives the rest. */
const insertNew = async (trx, kind, writes) => {
  for (const write of writes) write.stored = write.versionOver(null);
  const added = await records.insertNew(
    trx,
    kind,
    writes.map(({ stored }) => stored),
  );
  return writes.filter(({ stored }) => !added.has(stored.syncedAt));
};

const mergeKnown = async (trx, kind, writes) => {
  const found = await records.findRivals(
    trx,
    kind,
    writes.map(({ stored }) => stored),
  );
  const current = new Map(found.map((record) => [placeOf(kind, record), record]));
  attemptEach(writes, (write) => {
    const place = placeOf(kind, write.stored);
    const stored = current.get(place);
    if (!stored) throw idTaken();
    const merged = merge(kind, stored, write.versionOver(stored));
    write.stored = merged === stored ? stored : { ...merged, syncedAt: write.stored.syncedAt };
    write.lost = merged === stored;
    current.set(place, write.stored);
  });
  await records.replace(
    trx,
    kind,
    [...current.values()].filter((record) => !found.includes(record)),
  );
};

/** Writes entries, diary days and notebook records. A `babyId` of null means private pages. */
export const createRecords = ({ db, clock, access, live }) => {
  const underLock = ({ caller, babyId }, ticks, work) =>
    babyId
      ? access.underLock(caller, babyId, work, ticks)
      : db.transaction(async (trx) =>
          work(trx, await users.lock(trx, { ...caller, now: toInstant(clock.now()), ticks })),
        );

  const check = ({ kind, babyId }, input) => {
    const named = input?.constructor === Object ? { babyId, ...input } : input;
    const value = validate(KINDS[kind].check, named, clock.now());
    if (value.babyId !== babyId) throw invalidField('babyId', 'mismatch', "Not the batch's baby");
    return value;
  };

  const write = async (target, inputs) => {
    const { caller, kind, babyId } = target;
    const writes = inputs.map((input, index) => ({ input, index }));
    const valid = attemptEach(writes, (each) => (each.value = check(target, each.input)));

    await underLock(target, Math.max(1, valid.length), async (trx, lock) => {
      const believed = await believedAuthors(trx, { babyId, ...lock }, clock.now());
      valid.forEach((each, position) => {
        const author = (id) => (each.input.restored && believed.includes(id) ? id : caller.userId);
        each.versionOver = (stored) => ({
          ...versionFrom(kind, stored, each.value),
          ...(kind === 'notebookRecord' && { ownerId: babyId ? null : caller.userId }),
          createdBy: author(each.input.createdBy),
          updatedBy: author(each.input.updatedBy),
          syncedAt: toInstant(toMs(lock.clock) - valid.length + 1 + position),
        });
      });
      const known = await insertNew(trx, kind, valid);
      if (known.length > 0) await mergeKnown(trx, kind, known);
    });
    return writes;
  };

  const nudge = ({ caller, babyId }) =>
    babyId ? live.nudgeBaby(babyId) : live.nudgeUser(caller.userId);

  return {
    /** Gives the stored record, also when this write lost. */
    writeOne: async (target, input) => {
      const [{ stored, lost, error }] = await write(target, [input]);
      if (error) throw error;
      const { event } = KINDS[target.kind];
      if (!lost && event) live.publish(event, stored);
      else if (!lost) nudge(target);
      return stored;
    },

    writeMany: async (target, inputs) => {
      const writes = await write(target, inputs);
      live.nudgeBaby(target.babyId, target.caller.sessionId);
      return {
        stored: writes.filter(({ error }) => !error).map(({ stored }) => stored),
        refused: writes
          .filter(({ error }) => error)
          .map(({ input, index, error }) => ({
            id: typeof input?.id === 'string' ? input.id : null,
            index,
            error,
          })),
      };
    },
  };
};
