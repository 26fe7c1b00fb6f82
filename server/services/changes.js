import { COLLECTED_KINDS, KINDS } from '@cradlenote/core/kinds.js';
import { toInstant } from '@cradlenote/core/time.js';
import * as babies from '../database/babies.js';
import { readEpoch } from '../database/epoch.js';
import * as memberships from '../database/memberships.js';
import * as records from '../database/records.js';
import * as users from '../database/users.js';

const PAGE_SIZES = { entry: 2000, diaryDay: 200, notebookRecord: 500 };

export const createChanges = ({ db, clock, access }) => {
  /**
   * What was stored after `since`, up to a clock that was read beforehand. Writes commit in the
   * order of that clock, so nothing up to it can still be on its way.
   */
  const page = async (kinds, home, since, until) => {
    const lists = await Promise.all(
      kinds.map((kind) => records.between(db, kind, { home, since, until }, PAGE_SIZES[kind])),
    );
    const full = lists.filter((list, index) => list.length === PAGE_SIZES[kinds[index]]);
    const [next] = [until, ...full.map((list) => list.at(-1).syncedAt)].sort();
    const collections = kinds.map((kind, index) => [
      KINDS[kind].collection,
      lists[index].filter(({ syncedAt }) => syncedAt <= next),
    ]);
    return {
      ...Object.fromEntries(collections),
      next,
      hasMore: next < until,
      epoch: await readEpoch(db),
      serverTime: toInstant(clock.now()),
    };
  };

  return {
    ofBaby: async (caller, babyId, since) => {
      // In this order, the page holds nothing that was written after a removal.
      const until = await babies.clockOf(db, babyId);
      await access.requireMember(caller, babyId);
      const [baby, members, changes] = await Promise.all([
        babies.find(db, babyId),
        memberships.ofBaby(db, babyId),
        page(COLLECTED_KINDS, { babyId }, since, until),
      ]);
      return { baby, members, ...changes };
    },

    ofAccount: async ({ userId }, since) => {
      const [user, own] = await Promise.all([users.find(db, userId), babies.ofUser(db, userId)]);
      return {
        user: users.toProfile(user),
        babies: own,
        ...(await page(['notebookRecord'], { ownerId: userId }, since, user.clock)),
      };
    },
  };
};
