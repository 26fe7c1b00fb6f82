import { KINDS } from '@cradlenote/core/kinds.js';
import { invalidField } from '../errors.js';
import { validate } from '../validate.js';
import { attemptEach, createRecordStore } from './recordStore.js';
import { listTrustedAuthorIds } from './restore.js';

/** Writes entries, diary days and notebook records. A `babyId` of null means private pages. */
export const createRecords = ({ db, clock, access, live }) => {
  const recordStore = createRecordStore({ db, clock, access });

  const validateRecord = ({ kind, babyId }, input) => {
    const named = input?.constructor === Object ? { babyId, ...input } : input;
    const value = validate(KINDS[kind].check, named, clock.now());
    if (value.babyId !== babyId) throw invalidField('babyId', 'mismatch', "Not the batch's baby");
    return value;
  };

  /** Sets each write's `serverFields`. The author is the caller, except in a restored record. */
  const assignServerFields = async ({ caller: { userId }, kind, babyId }, writes) => {
    const hasRestored = writes.some(({ input }) => input.restored);
    const trustedIds = hasRestored ? await listTrustedAuthorIds(db, babyId, clock.now()) : [];
    for (const write of writes) {
      const { restored, createdBy, updatedBy } = write.input;
      const resolveAuthor = (id) => (restored && trustedIds.includes(id) ? id : userId);
      write.serverFields = {
        ...(kind === 'notebookRecord' && { ownerId: babyId ? null : userId }),
        createdBy: resolveAuthor(createdBy),
        updatedBy: resolveAuthor(updatedBy),
      };
    }
  };

  /** Returns a write for each of `inputs`, with its `stored` record or its `error`. */
  const writeRecords = async (target, inputs) => {
    const writes = inputs.map((input, index) => ({ input, index }));
    attemptEach(writes, (write) => {
      write.value = validateRecord(target, write.input);
    });
    const validWrites = writes.filter(({ error }) => !error);
    if (validWrites.length > 0) {
      await assignServerFields(target, validWrites);
      await recordStore.saveWrites(target, validWrites);
    } else if (target.babyId) {
      await access.requireMember(target.caller, target.babyId);
    }
    return writes;
  };

  const announceChanges = ({ caller, babyId }) =>
    babyId ? live.nudgeBaby(babyId) : live.nudgeUser(caller.userId);

  return {
    /** Gives the stored record, also when this write lost. */
    writeOne: async (target, input) => {
      const [{ stored, lost, error }] = await writeRecords(target, [input]);
      if (error) throw error;
      const { event } = KINDS[target.kind];
      if (!lost && event) live.publish(event, stored);
      else if (!lost) announceChanges(target);
      return stored;
    },

    writeMany: async (target, inputs) => {
      const writes = await writeRecords(target, inputs);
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
