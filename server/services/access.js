import { toInstant } from '@cradlenote/core/time.js';
import * as babies from '../database/babies.js';
import * as memberships from '../database/memberships.js';
import { ApiError, conflict, notFound } from '../errors.js';

/** `access_lost` makes a phone clear the baby, so it is sent only for an end that is on record. */
export const requireActive = (membership) => {
  if (!membership) throw notFound('baby');
  if (membership.leftAt) throw new ApiError(403, 'access_lost', 'You no longer share this log');
  if (membership.awaits) {
    throw conflict('awaiting_owner', "The server was restored, and waits for the owner's phone");
  }
  return membership;
};

export const createAccess = ({ db, clock }) => ({
  /** A caller that holds a transaction passes it as `connection`, or it could exhaust the pool. */
  requireMember: async ({ userId }, babyId, connection = db) =>
    requireActive(await memberships.find(connection, { babyId, userId })),

  /** Runs `work(trx, lock)` for a member, after locking the baby and advancing its sync clock. */
  underLock: ({ userId }, babyId, work) =>
    db.transaction(async (trx) => {
      const lock = await babies.lock(trx, { babyId, userId, now: toInstant(clock.now()) });
      requireActive(lock?.membership);
      return work(trx, lock);
    }),
});
