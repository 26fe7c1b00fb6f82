import { randomInt } from 'node:crypto';
import { DAY, toInstant } from '@cradlenote/core/time.js';
import { INVITE_CODE_LENGTH } from '@cradlenote/core/validation/account.js';
import * as babies from '../database/babies.js';
import * as invites from '../database/invites.js';
import * as memberships from '../database/memberships.js';
import * as users from '../database/users.js';
import { ApiError, conflict, notFound, ownerOnly } from '../errors.js';
import { hashToken } from './tokens.js';

// Without 0, 1, I, L and O, which are mistaken for each other.
const CODE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const newCode = () =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)],
  ).join('');

const noLongerValid = () => new ApiError(410, 'code_invalid', 'Code no longer valid');

const requireRoom = async (trx, babyId) => {
  if (await memberships.partnerOf(trx, babyId)) {
    throw conflict('has_partner', 'This baby already has a partner');
  }
};

export const createSharing = ({ db, clock, access, limits, live, mailer }) => {
  const now = () => toInstant(clock.now());

  const liveInvite = async (trx, code) => {
    const invite = await invites.findLive(trx, hashToken(code), now());
    if (!invite) throw noLongerValid();
    return invite;
  };

  const join = async (trx, userId, code) => {
    const { babyId } = await liveInvite(trx, code);
    const { membership } = await babies.lock(trx, { babyId, userId, now: now() });
    // Someone else may have used the code while this request waited for the lock.
    await liveInvite(trx, code);
    if (membership && !membership.leftAt) {
      throw conflict('already_member', 'You already share this log. The code is for your partner');
    }
    await requireRoom(trx, babyId);
    await invites.markUsed(trx, babyId, userId);
    await memberships.put(trx, { babyId, userId, role: 'partner', joinedAt: now() });
    return babies.find(trx, babyId);
  };

  return {
    /** A baby has one live code, so this ends the one before. */
    invite: (caller, babyId) =>
      access.underLock(caller, babyId, async (trx) => {
        await requireRoom(trx, babyId);
        await invites.removeOfBaby(trx, babyId);
        const invite = {
          babyId,
          createdBy: caller.userId,
          expiresAt: toInstant(clock.now() + DAY),
        };
        let code = newCode();
        while (!(await invites.insert(trx, { ...invite, codeHash: hashToken(code) })))
          code = newCode();
        return { code, expiresAt: invite.expiresAt };
      }),

    mailInvite: async ({ userId, address }, code, to) => {
      await limits.mail.spend({ account: userId, address });
      const { createdBy, babyId } = await liveInvite(db, code);
      if (createdBy !== userId) throw noLongerValid();
      const [user, baby] = await Promise.all([users.find(db, userId), babies.find(db, babyId)]);
      await mailer.send(to, 'invite', { code, from: user.displayName, babyName: baby.name });
    },

    redeem: async ({ userId, address }, code) => {
      const baby = await limits.invite.guess({ account: userId, address }, () =>
        db.transaction((trx) => join(trx, userId, code)),
      );
      live.nudgeBaby(baby.id);
      live.nudgeUser(userId);
      return baby;
    },

    /** The owner removes the partner, or the partner leaves. */
    removeMember: async (caller, babyId, userId) => {
      const ended = await access.underLock(caller, babyId, async (trx) => {
        const member = await memberships.find(trx, { babyId, userId });
        if (!member) throw notFound('member');
        if (member.role === 'owner') throw ownerOnly('The owner cannot be removed');
        return memberships.end(trx, { babyId, userId }, now());
      });
      ended.forEach(live.removeMember);
    },
  };
};
