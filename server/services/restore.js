// After a backup is restored, phones know more than the server does, and tell it.
import { DAY, toInstant, toMs } from '@cradlenote/core/time.js';
import * as babyRows from '../database/babies.js';
import * as memberships from '../database/memberships.js';
import * as photos from '../database/photos.js';
import * as users from '../database/users.js';
import { requireActive } from './access.js';

const RECOVERY_PERIOD_MS = 90 * DAY;

const isRecovering = (restoredAt, now) => restoredAt && now - toMs(restoredAt) < RECOVERY_PERIOD_MS;

/** Returns the ids of the users whom a phone may name as authors of a restored record. */
export const listTrustedAuthorIds = async (db, babyId, now) =>
  isRecovering(await babyRows.readRestoreTime(db, babyId), now)
    ? (await memberships.ofBaby(db, babyId)).map(({ userId }) => userId)
    : [];

export const createRestore = ({ db, clock, babies, live }) => {
  /** Whichever of the server and the owner's phone has the later news of a partner is right. */
  const takeOwnersWord = async (trx, told) => {
    const { babyId, userId } = told;
    const known = await memberships.find(trx, { babyId, userId });
    const latestOf = (member) => member.leftAt ?? member.joinedAt;
    if (known ? known.role === 'owner' : !(await users.find(trx, userId))?.confirmedAt) return [];
    if (known && latestOf(known) > latestOf(told)) return [];
    if (told.leftAt) return [await memberships.put(trx, told)];

    const sitting = await memberships.partnerOf(trx, babyId);
    if (sitting && sitting.userId !== userId) return [];
    // No one is made a partner on the owner's word alone.
    const awaits = sitting && sitting.awaits !== 'partner' ? null : 'partner';
    await memberships.put(trx, { ...told, awaits });
    return [];
  };

  const settleMembers = async (trx, { userId }, babyId, members) => {
    const lock = await babyRows.lock(trx, { babyId, userId, now: toInstant(clock.now()) });
    const own = lock?.membership;
    const agrees = own?.awaits === 'partner' && !own.leftAt;
    const { role } = agrees
      ? await memberships.put(trx, { ...own, awaits: null })
      : requireActive(own);
    if (role !== 'owner' || !isRecovering(lock.restoredAt, clock.now())) return [];

    const ended = [];
    const leaversFirst = [...members].sort((a, b) => !a.leftAt - !b.leftAt);
    for (const member of leaversFirst) {
      ended.push(...(await takeOwnersWord(trx, { ...member, babyId, role: 'partner' })));
    }
    return ended;
  };

  return {
    /** Takes a baby and its members as a phone has them, and gives the photos that survive. */
    remember: async (caller, baby, members) => {
      if (members.some(({ userId, role }) => userId === caller.userId && role === 'owner')) {
        await babies.add(caller, baby, { restoredAt: toInstant(clock.now()) });
      }
      const ended = await db.transaction((trx) => settleMembers(trx, caller, baby.id, members));
      ended.forEach(live.removeMember);
      const partner = await memberships.partnerOf(db, baby.id);
      if (partner) live.nudgeUser(partner.userId);
      return { photoIds: await photos.idsOfBaby(db, baby.id) };
    },
  };
};
