import { merge, stampAfter, unstamped } from '@cradlenote/core/merging.js';
import { toInstant } from '@cradlenote/core/time.js';
import { checkBaby } from '@cradlenote/core/validation/baby.js';
import * as babies from '../database/babies.js';
import * as invites from '../database/invites.js';
import * as memberships from '../database/memberships.js';
import { ApiError, conflict, idTaken, notFound, ownerOnly } from '../errors.js';
import { validate } from '../validate.js';
import { versionFrom } from './versions.js';

const MOST_BABIES = 50;

export const createBabies = ({ db, clock, access, live }) => {
  /** Makes the baby with the caller as its owner. Gives false if its id is in use. */
  const add = ({ userId }, input, { restoredAt = null } = {}) =>
    db.transaction(async (trx) => {
      const now = toInstant(clock.now());
      const value = { updatedAt: now, ...validate(checkBaby, input, clock.now()) };
      const baby = { ...versionFrom('baby', null, value), updatedBy: userId };
      if (!(await babies.insert(trx, { ...baby, createdAt: now, restoredAt }))) return false;
      if ((await babies.ofUser(trx, userId)).length >= MOST_BABIES) {
        throw conflict('too_many_babies', `An account holds at most ${MOST_BABIES} babies`);
      }
      await memberships.put(trx, { babyId: baby.id, userId, role: 'owner', joinedAt: now });
      return true;
    });

  const edit = async (caller, input) => {
    const baby = await access.underLock(caller, input.id, async (trx) => {
      const stored = await babies.find(trx, input.id);
      const defaults = { ...unstamped('baby', stored), updatedAt: stampAfter(stored, clock.now()) };
      const value = validate(checkBaby, { ...defaults, ...input }, clock.now());
      // `defaults` only complete the input for validation. Stamping them would override other edits.
      const sentFields = Object.entries(value).filter(([field]) => field in input);
      const changes = value.byField
        ? value
        : { ...Object.fromEntries(sentFields), updatedAt: value.updatedAt };
      const incoming = { ...versionFrom('baby', stored, changes), updatedBy: caller.userId };
      const merged = merge('baby', stored, incoming);
      await babies.update(trx, merged);
      return merged;
    });
    live.nudgeBaby(baby.id);
    return baby;
  };

  return {
    add,
    edit,
    list: ({ userId }) => babies.ofUser(db, userId),

    create: async (caller, input) => {
      const { id, updatedAt } = validate(checkBaby, input, clock.now());
      if (await add(caller, input)) {
        live.nudgeUser(caller.userId);
        return babies.find(db, id);
      }
      if (!(await memberships.find(db, { babyId: id, userId: caller.userId }))) throw idTaken();
      // A repeat without a stamp is the first request again, and must not undo a later edit.
      return edit(caller, updatedAt ? { ...input, id } : { id });
    },

    remove: async (caller, babyId) => {
      const ended = await access.underLock(caller, babyId, async (trx, { membership }) => {
        if (membership.role !== 'owner') throw ownerOnly('Only the owner can delete the baby');
        const now = toInstant(clock.now());
        await babies.markDeleted(trx, babyId, now);
        await invites.removeOfBaby(trx, babyId);
        return memberships.end(trx, { babyId }, now);
      });
      ended.forEach(live.removeMember);
    },

    /** The baby that a request means when it names none. */
    onlyBabyOf: async ({ userId }) => {
      const [only, another] = await babies.ofUser(db, userId);
      if (!only) throw notFound('baby');
      if (another) throw new ApiError(400, 'baby_needed', 'Give the babyId: there are several');
      return only.id;
    },
  };
};
