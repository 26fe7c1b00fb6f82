export const readEpoch = async (db) => (await db('epoch').first()).id;

/** Marks the database as restored. Whatever gave access may since have been withdrawn, so it ends. */
export const beginEpoch = (db, now) =>
  db.transaction(async (trx) => {
    await trx('epoch').update({ id: trx.fn.uuid() });
    for (const table of ['sessions', 'mailTokens', 'invites']) await trx(table).delete();
    await trx('memberships')
      .where({ role: 'partner', leftAt: null, awaits: null })
      .update({ awaits: 'owner' });
    await trx('babies').update({ restoredAt: now });
  });
