import { runPrepared } from './prepared.js';

const MOST_UNUSED_SUCCESSORS = 20;

const withTokens = (db) => db('sessionTokens').join('sessions', 'sessions.id', 'sessionId');

export const insert = async (db, userId) => (await db('sessions').insert({ userId }, ['id']))[0].id;

export const addTokens = (db, tokens) => db('sessionTokens').insert(tokens);

export const findByAccess = async (db, accessHash, now) => {
  const query = withTokens(db)
    .where({ accessHash })
    .where('accessExpiresAt', '>', now)
    .select('userId', 'sessionId', 'accessExpiresAt');
  const [session] = await runPrepared(db, query);
  return session;
};

/** Gives the session's id. Its refreshes take turns, and each sees what the last one left. */
export const lockByRefresh = async (trx, refreshHash, now) => {
  const session = () =>
    withTokens(trx).where({ refreshHash }).where('refreshExpiresAt', '>', now).first('sessionId');
  await session().forUpdate('sessions');
  return (await session())?.sessionId;
};

/** Ends every token of a session but this one and its latest successors. */
export const keepOnlyLineOf = (trx, sessionId, refreshHash) => {
  const tokens = () => trx('sessionTokens').where({ sessionId });
  const successors = tokens()
    .where({ parentHash: refreshHash })
    .orderBy('refreshExpiresAt', 'desc')
    .limit(MOST_UNUSED_SUCCESSORS)
    .select('refreshHash');
  return tokens().whereNot({ refreshHash }).whereNotIn('refreshHash', successors).delete();
};

export const remove = (db, id) => db('sessions').where({ id }).delete();

export const removeOfUser = (db, userId, exceptId = null) =>
  db('sessions').where({ userId }).whereNot({ id: exceptId }).delete();
