/** Gives false if another baby has the same code. */
export const insert = async (db, invite) =>
  (await db('invites').insert(invite, ['babyId']).onConflict('codeHash').ignore()).length > 0;

export const findLive = (db, codeHash, now) =>
  db('invites').where({ codeHash, usedBy: null }).where('expiresAt', '>', now).first();

export const markUsed = (db, babyId, usedBy) => db('invites').where({ babyId }).update({ usedBy });

export const removeOfBaby = (db, babyId) => db('invites').where({ babyId }).delete();
