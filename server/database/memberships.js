export const find = (db, { babyId, userId }) => db('memberships').where({ babyId, userId }).first();

export const partnerOf = (db, babyId) =>
  db('memberships').where({ babyId, role: 'partner', leftAt: null }).first();

/** Past members too, whose names stay on the entries that they made. */
export const ofBaby = (db, babyId) =>
  db('memberships')
    .join('users', 'users.id', 'userId')
    .where({ babyId })
    .orderBy(['joinedAt', 'role'])
    .select('memberships.*', 'displayName');

/** The babies that a user shares, and those that they deleted, in the order in which to lock them. */
export const heldBabyIds = (db, userId) =>
  db('memberships')
    .where({ userId })
    .where((held) => held.whereNull('leftAt').orWhere({ role: 'owner' }))
    .orderBy('babyId')
    .pluck('babyId');

export const put = async (db, { babyId, userId, role, joinedAt, leftAt = null, awaits = null }) => {
  const [stored] = await db('memberships')
    .insert({ babyId, userId, role, joinedAt, leftAt, awaits }, '*')
    .onConflict(['babyId', 'userId'])
    .merge();
  return stored;
};

/** Ends the memberships that match, and gives them. */
export const end = (db, which, leftAt) =>
  db('memberships')
    .where({ ...which, leftAt: null })
    .update({ leftAt, awaits: null }, '*');
