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
  requireMember: async ({ userId }, babyId) =>
    requireActive(await memberships.find(db, { babyId, userId })),

  /**
   * Runs `work(trx, lock)` for a member, holding the baby's lock. Its clock has moved on by `ticks`
   * milliseconds, the last of which is `lock.clock`.
   */
  underLock: ({ userId }, babyId, work, ticks = 1) =>
    db.transaction(async (trx) => {
      const lock = await babies.lock(trx, { babyId, userId, now: toInstant(clock.now()), ticks });
      requireActive(lock?.membership);
      return work(trx, lock);
    }),
});
