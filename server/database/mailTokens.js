const live = (db, { hash, purpose, now }) =>
  db('mailTokens').where({ hash, purpose }).where('expiresAt', '>', now);

export const insert = (db, token) => db('mailTokens').insert(token);

export const exists = async (db, token) => Boolean(await live(db, token).first('userId'));

/** Gives a live token's row, and ends it along with every other link of the same user. */
export const takeAllWith = async (trx, token) => {
  const taken = await trx('mailTokens')
    .whereIn('userId', live(trx, token).select('userId'))
    .delete('*');
  return taken.find(({ hash }) => hash.equals(token.hash));
};
