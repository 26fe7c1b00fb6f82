import { BLANK_BABY } from '@cradlenote/core/validation/baby.js';
import { ticked } from './clock.js';

const EDITED = [...Object.keys(BLANK_BABY), 'fieldStamps', 'updatedAt', 'updatedBy'];

const ACTIVE_MEMBERSHIP = { leftAt: null, awaits: null };

const ofThisBaby = (db) => db('memberships').where('babyId', db.ref('babies.id'));

const select = (db) =>
  db('babies').select('id', ...EDITED, 'createdAt', 'deletedAt', {
    ownerId: ofThisBaby(db).where({ role: 'owner', leftAt: null }).select('userId'),
  });

export const find = (db, id) => select(db).where({ id }).first();

export const ofUser = (db, userId) => {
  const active = db('memberships').where({ userId, ...ACTIVE_MEMBERSHIP });
  return select(db).whereIn('id', active.select('babyId')).orderBy(['createdAt', 'id']);
};

export const clockOf = async (db, id) => (await db('babies').where({ id }).first('clock'))?.clock;

export const readRestoreTime = async (db, id) =>
  (await db('babies').where({ id }).first('restoredAt'))?.restoredAt;

/** Gives false if the id is in use. */
export const insert = async (db, baby) =>
  (await db('babies').insert(baby, ['id']).onConflict().ignore()).length > 0;

export const update = (db, baby) =>
  db('babies')
    .where({ id: baby.id })
    .update(Object.fromEntries(EDITED.map((field) => [field, baby[field]])));

export const markDeleted = (db, id, deletedAt) => db('babies').where({ id }).update({ deletedAt });

/**
 * Locks a baby and moves its clock. Gives `{ clock, restoredAt, membership }`. FOR SHARE reads the
 * membership as it is once the lock is held, not as it was when the wait began.
 */
export const lock = async (trx, { babyId, userId, now }) => {
  const membership = ofThisBaby(trx)
    .where({ userId })
    .forShare()
    .select(trx.raw('to_json(memberships)'));
  const [locked] = await trx('babies')
    .where({ id: babyId })
    .update(ticked(trx, now), ['clock', 'restoredAt', membership.as('membership')]);
  return locked;
};

/**
 * Builds a lock query that needs no rollback, since it changes nothing unless `userId` is an
 * active member. It returns `clock`, which is null if the membership ended during the lock wait.
 */
export const buildLockQuery = (db, { babyId, userId, now, ticks }) => {
  const membership = ofThisBaby(db).where({ userId, ...ACTIVE_MEMBERSHIP });
  const clockIfStillMember = membership.clone().forShare().select('babies.clock');
  return db('babies')
    .where({ id: babyId })
    .whereExists(membership)
    .update(ticked(db, now, ticks), [clockIfStillMember.as('clock')]);
};
