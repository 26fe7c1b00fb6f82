import { toInstant } from '@cradlenote/core/time.js';
import * as babies from '../database/babies.js';
import { eraseBabies, eraseUser } from '../database/erasure.js';
import * as invites from '../database/invites.js';
import * as memberships from '../database/memberships.js';
import * as sessions from '../database/sessions.js';
import * as users from '../database/users.js';
import { invalidField } from '../errors.js';
import { hashNewPassword, isPasswordOf } from './passwords.js';

export const createProfile = ({ db, clock, limits, live }) => {
  const requirePassword = async ({ userId, address }, password) => {
    const user = await users.find(db, userId);
    await limits.password.guess({ account: user.email, address }, async () => {
      if (await isPasswordOf(user, password)) return;
      throw invalidField('password', 'wrong_password', 'That is not your password');
    });
  };

  /** A baby passes to the parent who stays. With no one staying, it is erased. */
  const giveUp = async (trx, babyId, userId) => {
    const now = toInstant(clock.now());
    await babies.lock(trx, { babyId, userId, now });
    await invites.removeOfBaby(trx, babyId);
    const ended = await memberships.end(trx, { babyId, userId }, now);
    const staying = (await memberships.ofBaby(trx, babyId)).find(({ leftAt }) => !leftAt);
    if (staying) await memberships.put(trx, { ...staying, role: 'owner', awaits: null });
    else await eraseBabies(trx, [babyId], now);
    return ended;
  };

  return {
    rename: async ({ userId }, { displayName }) => {
      const user = await users.update(db, userId, { displayName });
      live.nudgeUser(userId);
      for (const baby of await babies.ofUser(db, userId)) live.nudgeBaby(baby.id);
      return users.toProfile(user);
    },

    changePassword: async (caller, { password, newPassword }) => {
      await requirePassword(caller, password);
      const passwordHash = await hashNewPassword(newPassword, 'newPassword');
      await db.transaction(async (trx) => {
        await users.update(trx, caller.userId, { passwordHash });
        await sessions.removeOfUser(trx, caller.userId, caller.sessionId);
      });
      live.signOutUser(caller.userId, caller.sessionId);
    },

    deleteAccount: async (caller, { password }) => {
      const { userId } = caller;
      await requirePassword(caller, password);
      const ended = [];
      await db.transaction(async (trx) => {
        for (const babyId of await memberships.heldBabyIds(trx, userId)) {
          ended.push(...(await giveUp(trx, babyId, userId)));
        }
        await eraseUser(trx, userId, toInstant(clock.now()));
      });
      ended.forEach(live.removeMember);
      live.signOutUser(userId);
    },
  };
};
