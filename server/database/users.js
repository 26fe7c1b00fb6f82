import { ticked } from './clock.js';

export const toProfile = ({ id, email, displayName, createdAt }) => ({
  id,
  email,
  displayName,
  createdAt,
});

export const find = (db, id) => db('users').where({ id }).first();

export const findByEmail = (db, email) => db('users').where({ email }).first();

export const update = async (db, id, changes) =>
  (await db('users').where({ id }).update(changes).returning('*'))[0];

/** Makes the account, or takes over one that was never confirmed. Gives nothing for any other. */
export const signUp = async (db, user) => {
  const [stored] = await db('users')
    .insert(user)
    .onConflict('email')
    .merge({ ...user, createdAt: db.fn.now(), signUps: db.raw('users."signUps" + 1') })
    .whereNull('users.confirmedAt')
    .returning('*');
  return stored;
};

/** Also holds off a change of password until the transaction ends. */
export const stillHasPassword = async (trx, { id, passwordHash }) =>
  Boolean(await trx('users').where({ id, passwordHash }).forShare().first('id'));

/** Builds a query that locks the user, advances their private pages' clock and returns `clock`. */
export const buildLockQuery = (db, { userId, now, ticks }) =>
  db('users')
    .where({ id: userId })
    .update(ticked(db, now, ticks), ['clock']);
